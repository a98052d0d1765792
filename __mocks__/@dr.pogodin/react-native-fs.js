// A disk in memory. Tests fill and inspect it through `fakeDisk`.
import { Buffer } from 'node:buffer'
import { posix } from 'node:path'

export const CachesDirectoryPath = '/app/cache'
export const DocumentDirectoryPath = '/app/files'
export const TemporaryDirectoryPath = '/app/tmp'

// Path to { bytes, mtime }. A folder has no bytes.
const entries = new Map()
let isFull = false

// Like the library, this drops the scheme and does not decode the rest.
const plain = path => path.replace(/^file:\/\//, '').replace(/(.)\/$/, '$1')
const failure = (code, path) =>
    Object.assign(new Error(`${code}: '${path}'`), { code })

function entryAt(path) {
    if (!entries.has(plain(path))) {
        throw failure('ENOENT', path)
    }
    return entries.get(plain(path))
}

function makeFolder(path) {
    if (!entries.has(path)) {
        entries.set(path, { mtime: new Date() })
        makeFolder(posix.dirname(path))
    }
}

function write(path, bytes) {
    entryAt(posix.dirname(plain(path)))
    if (Buffer.byteLength(posix.basename(path)) > 255) {
        throw failure('ENAMETOOLONG', path)
    }
    if (isFull) {
        throw failure('ENOSPC', path)
    }
    entries.set(plain(path), { bytes, mtime: new Date() })
}

function describe(path) {
    const { bytes, mtime } = entryAt(path)
    return {
        name: posix.basename(path),
        path,
        mtime,
        size: bytes?.length ?? 0,
        isFile: () => bytes !== undefined,
        isDirectory: () => bytes === undefined,
    }
}

export const fakeDisk = {
    reset() {
        entries.clear()
        isFull = false
        makeFolder(CachesDirectoryPath)
        makeFolder(DocumentDirectoryPath)
        makeFolder(TemporaryDirectoryPath)
    },
    put(path, content) {
        makeFolder(posix.dirname(plain(path)))
        write(path, Buffer.from(content))
    },
    bytes: path => entryAt(path).bytes,
    remove: path => entries.delete(plain(path)),
    files: () => [...entries.keys()].filter(path => entries.get(path).bytes),
    fillUp() {
        isFull = true
    },
}
fakeDisk.reset()

export const exists = async path => entries.has(plain(path))
export const stat = async path => describe(path)
export const mkdir = async path => makeFolder(plain(path))

// The library takes content through base64 in JavaScript, which freezes a phone
// for seconds on a large file. Here that is a failure.
function throughJavaScript(bytes) {
    if (bytes.length > 4096) {
        throw new Error(`${bytes.length} bytes were encoded in JavaScript`)
    }
    return bytes
}

export const read = async (path, length) =>
    throughJavaScript(entryAt(path).bytes.subarray(0, length)).toString()
export const writeFile = async (path, text, encoding = 'utf8') =>
    write(path, throughJavaScript(Buffer.from(text, encoding)))

export async function readDir(folder) {
    entryAt(folder)
    return [...entries.keys()]
        .filter(path => posix.dirname(path) === plain(folder))
        .map(describe)
}

export async function copyFile(from, to) {
    // iOS refuses to overwrite.
    if (entries.has(plain(to))) {
        throw failure('EEXIST', to)
    }
    write(to, entryAt(from).bytes)
}

export async function moveFile(from, to) {
    await copyFile(from, to)
    await unlink(from)
}

export async function unlink(target) {
    entryAt(target)
    for (const path of entries.keys()) {
        if (`${path}/`.startsWith(`${plain(target)}/`)) {
            entries.delete(path)
        }
    }
}
