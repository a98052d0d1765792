import { ACTION_TRAITS } from '@handball/types/match/action-types'
import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { Point } from '@handball/utils/rects'
import { TouchSurface } from '@handball/components/atoms/tagging/TouchSurface'
import { colorOfType } from '@handball/theme/type-colors'
import { isShot } from '@handball/rules/match/actions'
import { selectSavedByText } from '@handball/store/tagging/live-selectors'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useMatchId } from '@handball/hooks/match/use-match'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { zoneAt } from '@handball/layout/tagging/tagging-layout'
import { ReactElement, useRef } from 'react'
import { TappedType, Zone } from '@handball/types/match/action'
import {
    liftFromShot,
    lightZone,
    tagAction,
} from '@handball/store/tagging/tag-action'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

// A thumb that rolls over the key's edge has not chosen a zone.
const LEAST_SLIDE = 14

/** Logs when touched. From a shot's key the finger may slide on to the origin. */
export function ActionButton({ type }: { type: TappedType }): ReactElement {
    const board = useBoardStyles()
    const { colors } = useAppTheme()
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const layout = useTaggingLayout()
    const savedBy = useStoreValue(state =>
        type === 'save' ? selectSavedByText(state, matchId) : undefined,
    )
    const landed = useRef<Point | undefined>(undefined)
    const rect = layout.actions[type]

    function zoneUnder(point?: Point): Zone | undefined {
        const from = landed.current
        return point &&
            from &&
            Math.hypot(point.x - from.x, point.y - from.y) >= LEAST_SLIDE
            ? zoneAt(layout, { x: rect.left + point.x, y: rect.top + point.y })
            : undefined
    }
    const slide = {
        onSlide: (point: Point) => dispatch(lightZone(zoneUnder(point))),
        onLift: (point?: Point) =>
            dispatch(liftFromShot(matchId, zoneUnder(point))),
    }

    const shot = isShot(type)
    const color = colors[colorOfType(type)]
    const text = savedBy ?? ACTION_TRAITS[type].name
    return (
        <TouchSurface
            testID={`action-${type}`}
            label={text}
            onPress={point => {
                landed.current = point
                dispatch(tagAction(matchId, type))
                // A screen reader or a keyboard has no finger to lift.
                if (!point) {
                    slide.onLift()
                }
            }}
            {...(shot && slide)}
            style={[board.button, rect, shot && { backgroundColor: color }]}>
            <BoardText
                size={shot && !savedBy ? 22 : 16}
                color={shot ? colors.onFill : color}
                lines={2}>
                {savedBy ?? text.toUpperCase()}
            </BoardText>
        </TouchSurface>
    )
}
