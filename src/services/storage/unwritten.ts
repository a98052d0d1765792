import { Unwritten } from './unwritten-contract'

/** A phone app finishes its writes in the background, and gets no warning of being killed. */
export const unwritten: Unwritten = {
    keepOnClose: () => undefined,
    read: () => undefined,
    forget: () => undefined,
}
