/** Opens the browser's file chooser. Resolves to nothing if it is cancelled. */
export function chooseFile(accept = ''): Promise<File | undefined> {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept,
        hidden: true,
    })
    // Safari sends no events to an input outside the page.
    document.body.append(input)
    return new Promise<File | undefined>(resolve => {
        input.onchange = input.oncancel = () => resolve(input.files?.[0])
        input.click()
    }).finally(() => input.remove())
}
