export const FAKE_PNG = 'iVBORw0KGgo='

let failure

export const fakeViewShot = {
    willFail(message) {
        failure = new Error(message)
    },
}

export async function captureRef(
    view,
    { format = 'png', result = 'tmpfile' } = {},
) {
    const error = view
        ? failure
        : new Error(`findNodeHandle failed to resolve view=${view}`)
    failure = undefined
    if (error) {
        throw error
    }
    return {
        tmpfile: `/app/tmp/shot.${format}`,
        base64: FAKE_PNG,
        'data-uri': `data:image/${format};base64,${FAKE_PNG}`,
    }[result]
}
