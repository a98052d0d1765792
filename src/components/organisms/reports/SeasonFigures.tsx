import { AppText } from '@handball/components/atoms/AppText'
import { CsvSeparatorChoice } from './CsvSeparatorChoice'
import { Panes } from '@handball/components/molecules/reports/Panes'
import { PlayersTable } from './PlayersTable'
import { ReactElement } from 'react'
import { Season } from '@handball/rules/reports/season'
import { ShotMap } from '@handball/components/molecules/reports/ShotMap'
import { View } from 'react-native'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { RADIUS, SPACE } from '@handball/theme/tokens'
import {
    RESULT_FIGURES,
    seasonKeepersGrid,
    seasonPlayersGrid,
} from '@handball/wording/reports/season-grids'
import { saveMapOf, shotMapOf } from '@handball/wording/reports/shot-maps'

const useStyles = themedStyles(colors => ({
    results: {
        padding: SPACE.md,
        justifyContent: 'space-between',
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.accent,
        borderRadius: RADIUS.md,
    },
    result: { alignItems: 'center', flexGrow: 1 },
}))

export function SeasonFigures({ season }: { season: Season }): ReactElement {
    const styles = useStyles()
    const { results, box, goalkeeping } = season
    return (
        <>
            <WrapRow style={styles.results}>
                {RESULT_FIGURES.map(({ key, head, name, cell }) => {
                    const { text } = cell(results)
                    return (
                        <View
                            key={key}
                            accessible
                            role="group"
                            aria-label={`${name} ${text}`}
                            style={styles.result}>
                            <AppText variant="lead" testID={`season-${key}`}>
                                {text}
                            </AppText>
                            <AppText variant="caption">{head}</AppText>
                        </View>
                    )
                })}
            </WrapRow>
            <Column>
                <AppText variant="heading">Players</AppText>
                <PlayersTable
                    grid={seasonPlayersGrid(season)}
                    box={box}
                    goalkeeping={goalkeeping}
                />
            </Column>
            <Column>
                <AppText variant="heading">Goalkeepers</AppText>
                <PlayersTable
                    grid={seasonKeepersGrid(season)}
                    box={box}
                    goalkeeping={goalkeeping}
                />
            </Column>
            <Panes paneWidth={320}>
                <Column>
                    <AppText variant="heading">Shots</AppText>
                    <ShotMap
                        figures={shotMapOf(box.total)}
                        testID="season-map"
                    />
                </Column>
                <Column>
                    <AppText variant="heading">Shots faced</AppText>
                    <ShotMap
                        figures={saveMapOf(goalkeeping.total)}
                        testID="season-faced-map"
                    />
                </Column>
            </Panes>
            <CsvSeparatorChoice />
        </>
    )
}
