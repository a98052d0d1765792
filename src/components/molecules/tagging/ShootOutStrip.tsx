import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { Colors } from '@handball/theme/themes'
import { ReactElement } from 'react'
import { ShootOut } from '@handball/rules/match/shoot-out'
import { countText } from '@handball/utils/text'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useLineUps } from '@handball/hooks/match/use-match'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { AppIcon, IconName } from '@handball/components/atoms/AppIcon'
import {
    BUTTON_BORDER,
    useBoardStyles,
} from '@handball/hooks/tagging/use-board-styles'
import { SIDES, Side } from '@handball/types/match/match'
import { StyleSheet, View } from 'react-native'

const SHOWN = 5

const styles = StyleSheet.create({ strip: { flexDirection: 'row' } })

function markOf(scored?: boolean): [IconName, keyof Colors] {
    if (scored === undefined) {
        return ['circle-small', 'mutedText']
    }
    return scored ? ['check-circle', 'success'] : ['close', 'error']
}

interface Props {
    side: Side
    shootOut: ShootOut
}

/** One team's goals and its last five throws. It is filled when the next throw is theirs. */
export function ShootOutStrip({
    side,
    shootOut: { throws, goals, turn, winner },
}: Props): ReactElement {
    const board = useBoardStyles()
    const { colors } = useAppTheme()
    const { name } = useLineUps()[side].team
    const rect = useTaggingLayout().strips[side]
    // Both teams show the same pairs of throws, the coming one included.
    const pairs = Math.max(
        SHOWN,
        ...SIDES.map(each => throws[each].length + Number(turn === each)),
    )
    const isNext = turn === side
    const news = isNext ? 'Next' : winner === side ? 'Won' : ''
    const inkOr = (color: string): string => (news ? colors.onFill : color)
    const height = rect.height - 2 * BUTTON_BORDER
    const sideWidth = rect.width / 5
    return (
        <View
            accessible
            testID={`shoot-out-${side}`}
            aria-label={`${name}: ${goals[side]} of ${countText(throws[side].length, 'throw')}. ${news}`.trim()}
            style={[
                board.button,
                styles.strip,
                rect,
                news !== '' && {
                    backgroundColor: isNext ? colors.accent : colors.success,
                },
            ]}>
            <View style={[board.centred, { width: sideWidth * 0.7 }]}>
                <BoardText
                    testID={`shoot-out-goals-${side}`}
                    size={20}
                    color={inkOr(colors.text)}
                    width={sideWidth}
                    height={height}>
                    {goals[side]}
                </BoardText>
            </View>
            {Array.from({ length: SHOWN }, (_, at) => {
                const [icon, color] = markOf(throws[side][pairs - SHOWN + at])
                return (
                    <AppIcon
                        key={at}
                        name={icon}
                        color={inkOr(colors[color])}
                        size={Math.min(height, rect.width / 9)}
                    />
                )
            })}
            <View style={[board.centred, { width: sideWidth * 1.2 }]}>
                <BoardText
                    size={12}
                    color={colors.onFill}
                    width={sideWidth * 1.2}
                    height={height}>
                    {news.toUpperCase()}
                </BoardText>
            </View>
        </View>
    )
}
