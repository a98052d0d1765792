import { MatchReport } from '@handball/rules/reports/report'
import { SPACE } from '@handball/theme/tokens'
import { ShotMap } from '@handball/components/molecules/reports/ShotMap'
import { SideName } from '@handball/components/molecules/match/SideName'
import { TabStrip } from '@handball/components/molecules/TabStrip'
import { bySide } from '@handball/rules/match/sides'
import { shotMapOf } from '@handball/wording/reports/shot-maps'
import { ReactElement, useState } from 'react'
import { SIDES, Side } from '@handball/types/match/match'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({ maps: { gap: SPACE.lg } })

interface Props {
    report: MatchReport
    /** One map, below a tab for each team. */
    oneAtATime?: boolean
}

export function TeamShotMaps({
    report: { box, lineUps },
    oneAtATime,
}: Props): ReactElement {
    const [chosen, setChosen] = useState<Side>('home')
    const mapOf = (side: Side): ReactElement => (
        <ShotMap figures={shotMapOf(box[side].total)} testID={`map-${side}`} />
    )
    return oneAtATime ? (
        <View>
            <TabStrip
                titles={bySide(
                    side => `Shots by ${lineUps[side].team.shortName}`,
                )}
                value={chosen}
                onChange={setChosen}
            />
            {mapOf(chosen)}
        </View>
    ) : (
        <View style={styles.maps}>
            {SIDES.map(side => (
                <View key={side}>
                    <SideName side={side} variant="strong" />
                    {mapOf(side)}
                </View>
            ))}
        </View>
    )
}
