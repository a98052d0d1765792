import { OptionChip } from '@handball/components/atoms/OptionChip'
import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { rosterText } from '@handball/wording/teams/roster-wording'
import { Roster, Team } from '@handball/types/teams/team'
import { ScrollView, StyleSheet } from 'react-native'
import { sameText, tidyText } from '@handball/utils/text'

const MOST_OFFERED = 8

const styles = StyleSheet.create({
    strip: { flexGrow: 0 },
    chips: { gap: SPACE.sm },
})

interface Props {
    /** Those who played last first. */
    rosters: Roster[]
    typed: string
    chosen?: Roster
    rival?: Roster
    label: string
    testID: string
    onPick: (team: Team) => void
}

/** The teams that fit a typed name. They scroll sideways, so that no name is cut. */
export function TeamOffers({
    rosters,
    typed,
    chosen,
    rival,
    label,
    testID,
    onPick,
}: Props): ReactElement | null {
    const sought = chosen ? '' : tidyText(typed).toLowerCase()
    const fitting = rosters.filter(
        roster =>
            roster !== rival &&
            !roster.team.isArchived &&
            roster.team.name.toLowerCase().includes(sought),
    )
    const namesakesOf = (name: string): Roster[] =>
        fitting.filter(({ team }) => sameText(team.name, name))
    const offered = [
        ...new Set([...fitting.slice(0, MOST_OFFERED), ...namesakesOf(typed)]),
    ]
    const hasNamesake = ({ team }: Roster): boolean =>
        offered.some(
            other =>
                other.team !== team && sameText(other.team.name, team.name),
        )
    return offered.length === 0 ? null : (
        <ScrollView
            horizontal
            role="radiogroup"
            aria-label={label}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={styles.chips}>
            {offered.map(roster => (
                <OptionChip
                    key={roster.team.id}
                    text={
                        hasNamesake(roster)
                            ? `${roster.team.name} (${rosterText(roster)})`
                            : roster.team.name
                    }
                    dot={roster.team.color}
                    chosen={roster === chosen}
                    testID={testID}
                    onPress={() => onPick(roster.team)}
                />
            ))}
        </ScrollView>
    )
}
