import { BoardTextProps } from './board-text-props'
import { ReactElement } from 'react'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'

/**
 * Styled in page.css. react-native-web gives each Text a paint layer of its
 * own, and a hundred of those slow every frame of the tagging screen.
 */
export function BoardText({
    size,
    color,
    lines = 1,
    testID,
    children,
}: BoardTextProps): ReactElement {
    const fontSize = Math.round(size * useTaggingLayout().textScale)
    return (
        <div
            className={`board-text lines-${lines}`}
            data-testid={testID}
            style={{ fontSize, color }}>
            {children}
        </div>
    )
}
