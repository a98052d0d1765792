import { AppText } from '@handball/components/atoms/AppText'
import { Explanation } from '@handball/components/molecules/Explanation'
import { ListRow } from '@handball/components/molecules/ListRow'
import { MatchAction } from '@handball/types/match/action'
import { SPACE } from '@handball/theme/tokens'
import { clockText } from '@handball/utils/clock-text'
import { inMatchOrder } from '@handball/rules/match/moments'
import { listContentStyle } from '@handball/components/molecules/ScreenFrame'
import { scoreFlowOf } from '@handball/rules/reports/score-flow'
import { FlatList, useWindowDimensions } from 'react-native'
import { ReactElement, useEffect, useMemo, useRef, useState } from 'react'
import {
    actionTitle,
    scoreText,
    shotDetails,
} from '@handball/wording/match/match-wording'
import { useLineUps, useMatchLog } from '@handball/hooks/match/use-match'

const ROW_HEIGHT = 64

interface Props {
    /** Without it the list is only read. */
    onEdit?: (action: MatchAction) => void
}

/** All actions in match order, with the running score. It follows the last correction. */
export function EditableActions({ onEdit }: Props): ReactElement {
    const { match, actions, undo } = useMatchLog()
    const lineUps = useLineUps()
    const ordered = useMemo(() => inMatchOrder(actions), [actions])
    const scores = useMemo(
        () =>
            new Map(
                scoreFlowOf(match, ordered).changes.map(goal => [
                    goal.actionId,
                    goal.score,
                ]),
            ),
        [match, ordered],
    )
    const [earlierEntries] = useState(() => new Set(undo))
    const lastEntry = undo.at(-1)
    const changed =
        lastEntry && !earlierEntries.has(lastEntry)
            ? actions[lastEntry.index]
            : undefined
    const index = changed ? ordered.indexOf(changed) : -1
    // Rows of one height have a known place before they are drawn, so any can be scrolled to.
    const height = ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale)
    const pitch = height + SPACE.sm
    const list = useRef<FlatList<MatchAction>>(null)
    useEffect(() => {
        if (index >= 0) {
            list.current?.scrollToIndex({
                index,
                viewPosition: 0.5,
                animated: false,
            })
        }
    }, [index])

    return (
        <FlatList
            ref={list}
            data={ordered}
            initialNumToRender={14}
            windowSize={7}
            contentContainerStyle={listContentStyle}
            getItemLayout={(_, at) => ({
                length: pitch,
                offset: SPACE.lg + pitch * at,
                index: at,
            })}
            renderItem={({ item: action }) => {
                const time = clockText(action.clockSec)
                const text = actionTitle(match, lineUps, action)
                const score = scores.get(action.id)
                const detail =
                    [
                        score && scoreText(score),
                        ...shotDetails(match, lineUps, action),
                    ]
                        .filter(Boolean)
                        .join(' · ') || undefined
                return (
                    <ListRow
                        testID="editor-row"
                        lead={<AppText variant="lead">{time}</AppText>}
                        title={text}
                        detail={detail}
                        label={`${[time, text, detail].filter(Boolean).join(' ')}. Correct`}
                        icon="pencil"
                        height={height}
                        outlined={action === changed}
                        onPress={onEdit && (() => onEdit(action))}
                    />
                )
            }}
            ListEmptyComponent={
                <Explanation
                    icon="format-list-bulleted"
                    title="No actions yet"
                    message="Log them during play, or add one below."
                />
            }
        />
    )
}
