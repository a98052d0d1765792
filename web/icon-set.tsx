// The browser's twin of the icon package, whose font loader would pull in all of react-native-web.
import GLYPHS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json'
import { ReactElement } from 'react'

const UNSELECTABLE = { userSelect: 'none' } as const

interface Props {
    name: keyof typeof GLYPHS
    size: number
    color: string
}

export const MaterialDesignIcons = ({
    name,
    size,
    color,
}: Props): ReactElement => (
    <span
        aria-hidden
        style={{
            color,
            font: `${size}px/1 MaterialDesignIcons`,
            ...UNSELECTABLE,
        }}>
        {String.fromCodePoint(GLYPHS[name])}
    </span>
)

export default MaterialDesignIcons
