import { ACTION_TRAITS } from '@handball/types/match/action-types'
import { ActionName } from '@handball/components/atoms/tagging/ActionName'
import { Coordinates } from '@handball/utils/rects'
import { TouchSurface } from '@handball/components/atoms/tagging/TouchSurface'
import { Zone } from '@handball/types/match/action'
import { colorOfType } from '@handball/theme/type-colors'
import { isShot } from '@handball/rules/match/actions'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useMatchId } from '@handball/hooks/match/use-match'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { ButtonType, zoneAt } from '@handball/layout/tagging/pad-layout'
import { ReactElement, useRef } from 'react'
import {
    liftFromShot,
    lightZone,
    tagAction,
} from '@handball/store/tagging/tag-action'
import {
    selectSaveCaption,
    selectWaitingType,
} from '@handball/store/tagging/live-selectors'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

// A thumb that rolls over the button's edge has not chosen a zone.
const LEAST_SLIDE = 14

/** Logs when touched. From a shot's button the finger may slide on to the origin. */
export function ActionButton({ type }: { type: ButtonType }): ReactElement {
    const board = useBoardStyles()
    const { colors } = useAppTheme()
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const layout = useTaggingLayout()
    const saveCaption = useStoreValue(state =>
        type === 'save' ? selectSaveCaption(state, matchId) : undefined,
    )
    const waits = useStoreValue(state => selectWaitingType(state) === type)
    const landed = useRef<Coordinates | undefined>(undefined)
    const rect = layout.actions[type]

    function zoneUnder(point?: Coordinates): Zone | undefined {
        const from = landed.current
        return point &&
            from &&
            Math.hypot(point.x - from.x, point.y - from.y) >= LEAST_SLIDE
            ? zoneAt(layout, { x: rect.left + point.x, y: rect.top + point.y })
            : undefined
    }
    const slide = {
        onSlide: (point: Coordinates) => dispatch(lightZone(zoneUnder(point))),
        onLift: (point?: Coordinates) =>
            dispatch(liftFromShot(matchId, zoneUnder(point))),
    }

    const shot = isShot(type)
    const color = colors[colorOfType(type)]
    const { name } = ACTION_TRAITS[type]
    return (
        <TouchSurface
            testID={`action-${type}`}
            label={saveCaption ?? name}
            selected={waits}
            onPress={point => {
                landed.current = point
                dispatch(tagAction(matchId, type))
                // A screen reader or a keyboard has no finger to lift.
                if (!point) {
                    slide.onLift()
                }
            }}
            {...(shot && slide)}
            style={[
                board.button,
                rect,
                waits ? board.selected : shot && { backgroundColor: color },
            ]}>
            <ActionName
                rect={rect}
                size={shot && !saveCaption ? 22 : 16}
                color={shot ? colors.onFill : color}
                waits={waits}>
                {saveCaption ?? name.toUpperCase()}
            </ActionName>
        </TouchSurface>
    )
}
