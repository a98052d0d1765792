import { AppText } from '@handball/components/atoms/AppText'
import { ById } from '@handball/types/stored-data'
import { Column } from '@handball/components/atoms/Stacks'
import { LineUpPlayer } from '@handball/types/match/line-up'
import { Overlay } from '@handball/components/atoms/DialogPanel'
import { PickTile } from '@handball/components/molecules/teams/PickTile'
import { SPACE } from '@handball/theme/tokens'
import { ShirtNumberDialog } from './ShirtNumberDialog'
import { lineUpText } from '@handball/wording/teams/roster-wording'
import {
    Choice,
    SingleChoice,
} from '@handball/components/molecules/SingleChoice'
import {
    DayChange,
    keeperToggled,
    withDayChange,
} from '@handball/rules/teams/planned-line-up'
import { ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

type Mark = keyof DayChange

const MARKS: Choice<Mark>[] = [
    { value: 'active', id: 'playing', text: 'In or out' },
    { value: 'position', id: 'keeper', text: 'Keeper' },
    { value: 'number', text: 'Shirt' },
]

const GAP = 3

const styles = StyleSheet.create({
    picker: { marginTop: SPACE.xs },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP },
    cell: { width: '25%', padding: GAP },
})

interface Props {
    proposed: LineUpPlayer[]
    changes: ById<DayChange>
    /** Starts each test id. */
    testID: string
    onChange: (changes: ById<DayChange>) => void
}

/** Who plays today, who keeps goal, and who wears another shirt. */
export function LineUpPicker({
    proposed,
    changes,
    testID,
    onChange,
}: Props): ReactElement {
    const [mark, setMark] = useState<Mark>('active')
    const [renumbering, setRenumbering] = useState<LineUpPlayer>()
    const today = (player: LineUpPlayer): LineUpPlayer =>
        withDayChange(player, changes[player.id])
    const change = ({ id }: LineUpPlayer, made: DayChange): void =>
        onChange({ ...changes, [id]: { ...changes[id], ...made } })
    const taps: Record<Mark, (player: LineUpPlayer) => void> = {
        active: player => change(player, { active: !today(player).active }),
        position: player =>
            change(player, keeperToggled(player, today(player))),
        number: player => setRenumbering(today(player)),
    }
    return (
        <Column style={styles.picker}>
            <AppText variant="strong" testID={`${testID}-count`}>
                {lineUpText(proposed.map(today))}
            </AppText>
            <View style={styles.grid}>
                {proposed.map(player => (
                    <View key={player.id} style={styles.cell}>
                        <PickTile
                            player={today(player)}
                            testID={`${testID}-player-${player.number}`}
                            onPress={() => taps[mark](player)}
                        />
                    </View>
                ))}
            </View>
            <SingleChoice
                title="A tap on a player changes"
                testID={`${testID}-mark`}
                choices={MARKS}
                value={mark}
                onChange={setMark}
            />
            {renumbering && (
                <Overlay>
                    <ShirtNumberDialog
                        player={renumbering}
                        onSave={number =>
                            change(renumbering, { number, active: true })
                        }
                        onClose={() => setRenumbering(undefined)}
                    />
                </Overlay>
            )}
        </Column>
    )
}
