import { ReactElement } from 'react'
import { emsOf } from './text-width.web'
import { fittedSize } from '@handball/layout/tagging/fitted-size'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { withNamesIsolated } from '@handball/utils/text-direction'
import { BoardTextProps, TEXT_MARGIN } from './board-text-props'

/**
 * Shrinks to fit, as a phone's Text does by itself. It is a plain element, styled
 * in page.css, since react-native-web gives each Text a paint layer of its own.
 */
export function BoardText({
    size,
    color,
    width,
    height = Infinity,
    lines = 1,
    testID,
    children,
}: BoardTextProps): ReactElement {
    const text = withNamesIsolated(String(children))
    const largest = Math.round(size * useTaggingLayout().textScale)
    const box =
        width === undefined
            ? undefined
            : { width: width - TEXT_MARGIN, height, lines }
    const fontSize = box ? fittedSize(text, largest, box, emsOf) : largest
    return (
        <div
            className={`board-text ${box ? '' : 'cut'} ${lines > 1 ? 'wraps' : ''}`}
            data-testid={testID}
            style={{ fontSize, color, maxWidth: box?.width }}>
            {text}
        </div>
    )
}
