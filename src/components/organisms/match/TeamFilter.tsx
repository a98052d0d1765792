import { OptionChip } from '@handball/components/atoms/OptionChip'
import { ReactElement } from 'react'
import { Team } from '@handball/types/teams/team'
import { CONTENT_WIDTH, SPACE } from '@handball/theme/tokens'
import { FlatList, StyleSheet } from 'react-native'

const styles = StyleSheet.create({
    strip: {
        flexGrow: 0,
        flexShrink: 0,
        width: '100%',
        maxWidth: CONTENT_WIDTH,
        alignSelf: 'center',
    },
    chips: { paddingHorizontal: SPACE.lg, gap: SPACE.sm },
})

interface Props {
    teams: Team[]
    /** With none, all teams. */
    teamId?: string
    onChange: (teamId?: string) => void
}

export const TeamFilter = ({
    teams,
    teamId,
    onChange,
}: Props): ReactElement => (
    <FlatList<Partial<Team>>
        horizontal
        role="radiogroup"
        aria-label="Matches of"
        data={[{}, ...teams]}
        keyExtractor={({ id = 'all' }) => id}
        initialNumToRender={4}
        windowSize={3}
        style={styles.strip}
        contentContainerStyle={styles.chips}
        renderItem={({ item: { id, name = 'All teams', color } }) => (
            <OptionChip
                text={name}
                dot={color}
                chosen={id === teamId}
                testID={id ? 'home-filter-team' : 'home-filter-all'}
                onPress={() => onChange(id)}
            />
        )}
    />
)
