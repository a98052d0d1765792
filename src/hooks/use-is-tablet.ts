import { useWindowDimensions } from 'react-native'

const SHORTER_SIDE = 700

/** Either way up, unlike a phone on its side. */
export function useIsTablet(): boolean {
    const { width, height } = useWindowDimensions()
    return Math.min(width, height) >= SHORTER_SIDE
}
