import { AppText } from '@handball/components/atoms/AppText'
import { KeeperLine } from '@handball/rules/reports/goalkeeping'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { ShotMap } from '@handball/components/molecules/reports/ShotMap'
import { Tally } from '@handball/rules/reports/box-score'
import { View } from 'react-native'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { DialogPanel, Overlay } from '@handball/components/atoms/DialogPanel'
import { FONT_SIZE, SPACE } from '@handball/theme/tokens'
import {
    Figure,
    KEEPER_FIGURES,
    playerFigures,
} from '@handball/wording/reports/figures'
import { saveMapOf, shotMapOf } from '@handball/wording/reports/shot-maps'

const useStyles = themedStyles(colors => ({
    figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
    figure: { width: '33%', paddingRight: SPACE.xs },
    name: { fontSize: FONT_SIZE.caption - 1 },
    nil: { color: colors.faintText, fontWeight: '400' },
}))

function FigureTiles<Source>({
    figures,
    source,
}: {
    figures: Figure<Source>[]
    source: Source
}): ReactElement {
    const styles = useStyles()
    return (
        <View style={styles.figures}>
            {figures.map(({ key, name, cell }) => {
                const { text, nil } = cell(source)
                return (
                    <View key={key} accessible style={styles.figure}>
                        <AppText
                            variant="lead"
                            testID={`detail-${key}`}
                            style={nil && styles.nil}>
                            {text}
                        </AppText>
                        <AppText variant="caption" style={styles.name}>
                            {name}
                        </AppText>
                    </View>
                )
            })}
        </View>
    )
}

interface Props {
    title: string
    tally?: Tally
    keeper?: KeeperLine
    /** Decides whether cards are among the figures. */
    overall: Tally
    onClose: () => void
}

/** One row of a table in full, with its shot maps. */
export const PlayerFiguresDialog = ({
    title,
    tally,
    keeper,
    overall,
    onClose,
}: Props): ReactElement => (
    <Overlay>
        <DialogPanel
            title={title}
            testID="detail"
            onDismiss={onClose}
            buttons={
                <PillButton
                    filled
                    label="Close"
                    testID="detail-close"
                    onPress={onClose}
                />
            }>
            {keeper && (
                <FigureTiles
                    figures={KEEPER_FIGURES}
                    source={keeper.from.all}
                />
            )}
            {keeper && keeper.from.all.faced > 0 && (
                <ShotMap figures={saveMapOf(keeper)} testID="map-keeper" />
            )}
            {tally && tally.shots > 0 && (
                <ShotMap figures={shotMapOf(tally)} testID="map-player" />
            )}
            {tally && (
                <FigureTiles figures={playerFigures(overall)} source={tally} />
            )}
        </DialogPanel>
    </Overlay>
)
