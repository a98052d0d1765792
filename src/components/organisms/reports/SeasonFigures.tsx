import { AppText } from '@handball/components/atoms/AppText'
import { CsvSeparatorChoice } from './CsvSeparatorChoice'
import { FigureTable } from '@handball/components/molecules/reports/FigureTable'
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
    maps: { alignItems: 'flex-start', gap: SPACE.lg },
    map: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
}))

export function SeasonFigures({ season }: { season: Season }): ReactElement {
    const styles = useStyles()
    return (
        <>
            <WrapRow style={styles.results}>
                {RESULT_FIGURES.map(({ key, head, name, cell }) => {
                    const { text } = cell(season.results)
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
                <FigureTable grid={seasonPlayersGrid(season)} />
            </Column>
            <Column>
                <AppText variant="heading">Goalkeepers</AppText>
                <FigureTable grid={seasonKeepersGrid(season)} />
            </Column>
            <WrapRow style={styles.maps}>
                <Column style={styles.map}>
                    <AppText variant="heading">Shots</AppText>
                    <ShotMap
                        figures={shotMapOf(season.box.total)}
                        testID="season-map"
                    />
                </Column>
                <Column style={styles.map}>
                    <AppText variant="heading">Shots faced</AppText>
                    <ShotMap
                        figures={saveMapOf(season.goalkeeping.total)}
                        testID="season-faced-map"
                    />
                </Column>
            </WrapRow>
            <CsvSeparatorChoice />
        </>
    )
}
