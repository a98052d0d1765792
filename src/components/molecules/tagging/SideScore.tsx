import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { ReactElement } from 'react'
import { Rect } from '@handball/utils/rects'
import { SPACE } from '@handball/theme/tokens'
import { Side } from '@handball/types/match/match'
import { StyleSheet } from 'react-native'
import { Tappable } from '@handball/components/atoms/Tappable'
import { selectScore } from '@handball/store/tagging/live-selectors'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import {
    useLineUps,
    useMatchId,
    useTeamPaints,
} from '@handball/hooks/match/use-match'

const UNDERLINE = 4
const WHOLE_NAME_WIDTH = 170

const styles = StyleSheet.create({
    block: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        borderBottomWidth: UNDERLINE,
    },
    home: { flexDirection: 'row-reverse', justifyContent: 'flex-start' },
    away: { flexDirection: 'row', justifyContent: 'flex-start' },
    beside: { gap: SPACE.md, paddingHorizontal: SPACE.xs },
})

interface Props {
    side: Side
    rect: Rect
    onPress: () => void
}

/** A team's goals and name. A touch shows the match at a glance. */
export function SideScore({ side, rect, onPress }: Props): ReactElement {
    const { colors } = useAppTheme()
    const matchId = useMatchId()
    const { team } = useLineUps()[side]
    const borderColor = useTeamPaints()[side].mark
    const { textScale } = useTaggingLayout()
    const goals = useStoreValue(state => selectScore(state, matchId)[side])
    const height = rect.height - UNDERLINE
    const beside = rect.width >= 2.6 * height
    const whole = beside && rect.width >= WHOLE_NAME_WIDTH * textScale
    const goalsWidth = beside
        ? Math.min(rect.width * 0.45, height * 1.4)
        : rect.width
    return (
        <Tappable
            testID="open-glance"
            label={`${team.name} ${goals}. The match at a glance`}
            onPress={onPress}
            style={[
                styles.block,
                beside && [styles.beside, styles[side]],
                rect,
                { borderColor },
            ]}>
            <BoardText
                testID={`score-${side}`}
                size={52}
                color={colors.accent}
                width={goalsWidth}
                height={beside ? height : height * 0.7}>
                {goals}
            </BoardText>
            <BoardText
                size={whole ? 18 : 14}
                color={colors.text}
                width={beside ? rect.width - goalsWidth - SPACE.sm : rect.width}
                height={beside ? height : height * 0.3}
                lines={whole ? 2 : 1}>
                {whole ? team.name : team.shortName}
            </BoardText>
        </Tappable>
    )
}
