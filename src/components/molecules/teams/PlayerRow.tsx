import { AppText } from '@handball/components/atoms/AppText'
import { IconName } from '@handball/components/atoms/AppIcon'
import { LineUpPlayer } from '@handball/types/match/line-up'
import { ListRow } from '@handball/components/molecules/ListRow'
import { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import {
    POSITION_NAMES,
    playerText,
} from '@handball/wording/match/match-wording'

const styles = StyleSheet.create({
    number: { minWidth: 32, textAlign: 'center' },
})

interface Props {
    player: LineUpPlayer
    /** What a tap does. */
    verb?: string
    icon?: IconName
    testID?: string
    onPress: () => void
}

export const PlayerRow = ({
    player,
    verb = 'Edit',
    icon = 'pencil',
    testID = 'roster-player',
    onPress,
}: Props): ReactElement => (
    <ListRow
        testID={`${testID}-${player.number}`}
        lead={
            <AppText variant="lead" style={styles.number}>
                {player.number}
            </AppText>
        }
        title={player.name}
        detail={POSITION_NAMES[player.position]}
        label={`${verb} ${playerText(player)}, ${POSITION_NAMES[player.position]}`}
        icon={icon}
        onPress={onPress}
    />
)
