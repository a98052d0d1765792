import { KIND_COLORS } from '@handball/theme/kind-colors'
import { KIND_NAMES } from '@handball/rules/wording'
import { KeyText } from '@handball/components/atoms/KeyText'
import { Point } from '@handball/utils/rects'
import { TouchSurface } from '@handball/components/atoms/TouchSurface'
import { isShot } from '@handball/rules/actions'
import { selectSavedByText } from '@handball/store/live-selectors'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useKeyStyles } from '@handball/hooks/use-key-styles'
import { useMatchId } from '@handball/hooks/use-match'
import { useTaggingLayout } from '@handball/hooks/use-tagging-layout'
import { zoneAt } from '@handball/theme/tagging-layout'
import { ActionKind, Zone } from '@handball/types/action'
import { ReactElement, useRef } from 'react'
import {
    answerOrigin,
    lightZone,
    tagAction,
} from '@handball/store/operations/tag-action'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

// A thumb that rolls over the key's edge has not chosen a zone.
const LEAST_SLIDE = 14

/** Logs when touched. From a shot's key the finger may slide on to the origin. */
export function ActionKey({ kind }: { kind: ActionKind }): ReactElement {
    const keys = useKeyStyles()
    const { colors } = useAppTheme()
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const layout = useTaggingLayout()
    const savedBy = useStoreValue(state =>
        kind === 'save' ? selectSavedByText(state, matchId) : undefined,
    )
    const landed = useRef<Point | undefined>(undefined)
    const rect = layout.actions[kind]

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
        onLift(point?: Point) {
            const zone = zoneUnder(point)
            dispatch(zone ? answerOrigin(matchId, zone) : lightZone(undefined))
        },
    }

    const shot = isShot(kind)
    const color = colors[KIND_COLORS[kind]]
    const text = savedBy ?? KIND_NAMES[kind]
    return (
        <TouchSurface
            testID={`action-${kind}`}
            label={text}
            onPress={point => {
                landed.current = point
                dispatch(tagAction(matchId, kind))
            }}
            {...(shot && slide)}
            style={[keys.key, rect, shot && { backgroundColor: color }]}>
            <KeyText
                size={shot && !savedBy ? 22 : 16}
                color={shot ? colors.onFill : color}
                lines={2}>
                {savedBy ?? text.toUpperCase()}
            </KeyText>
        </TouchSurface>
    )
}
