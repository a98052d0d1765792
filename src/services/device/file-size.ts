const BYTES_PER_MB = 1_000_000

// Rounded up, so that a file just over the limit never reads as equal to it.
const inMegabytes = (bytes: number): string =>
    `${Math.ceil((bytes * 10) / BYTES_PER_MB) / 10} MB`

export function refuseOversizeFile(bytes: number, maxBytes: number): void {
    if (bytes > maxBytes) {
        throw new Error(
            `The file is ${inMegabytes(bytes)}, and the limit is ${inMegabytes(maxBytes)}.`,
        )
    }
}
