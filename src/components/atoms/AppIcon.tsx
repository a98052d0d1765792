import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'
import { ComponentProps, ReactElement } from 'react'

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name']

interface Props {
    name: IconName
    color: string
    size?: number
}

/** A Material icon. It is decoration: what holds it carries the label. */
export const AppIcon = ({ name, color, size = 24 }: Props): ReactElement => (
    <MaterialDesignIcons aria-hidden name={name} color={color} size={size} />
)
