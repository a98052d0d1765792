import { AppText } from '@handball/components/atoms/AppText'
import { FigureGrid } from '@handball/types/reports/figure-grid'
import { FigureTable } from '@handball/components/molecules/reports/FigureTable'
import { OptionChip } from '@handball/components/atoms/OptionChip'
import { Panes } from '@handball/components/molecules/reports/Panes'
import { PlayersTable } from './PlayersTable'
import { SideBySideFigures } from '@handball/components/molecules/reports/SideBySideFigures'
import { SideBySideTeams } from '@handball/components/molecules/reports/SideBySideTeams'
import { SideName } from '@handball/components/molecules/match/SideName'
import { TeamShotMaps } from './TeamShotMaps'
import { matchParts } from '@handball/wording/reports/report-wording'
import { playerFigures } from '@handball/wording/reports/figures'
import { savesByOriginGrid } from '@handball/wording/reports/line-grids'
import { wholeTableWidth } from '@handball/layout/reports/table-layout'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { MatchReport, withinPeriods } from '@handball/rules/reports/report'
import { ReactElement, ReactNode } from 'react'
import { SIDES, Side } from '@handball/types/match/match'
import { StyleSheet, View } from 'react-native'
import {
    keepersGrid,
    playersGrid,
    teamsGrid,
} from '@handball/wording/reports/report-grids'

const PANE_WIDTH = 300

const styles = StyleSheet.create({ filter: { flexGrow: 1, flexShrink: 1 } })

interface Props {
    report: MatchReport
    /** The part of the match that the report is narrowed to. */
    scope?: string
}

const TeamsTab = ({ report }: Props): ReactElement => (
    <Panes paneWidth={PANE_WIDTH}>
        <Column>
            <SideBySideTeams />
            <SideBySideFigures grid={teamsGrid(report)} />
        </Column>
        <TeamShotMaps report={report} />
    </Panes>
)

const SideTable = ({
    report,
    scope,
    side,
    grid,
    children,
}: Props & {
    side: Side
    grid: FigureGrid
    children?: ReactNode
}): ReactElement => (
    <View>
        <SideName side={side} variant="strong" />
        <PlayersTable
            grid={grid}
            box={report.box[side]}
            goalkeeping={report.goalkeeping[side]}
            overall={report.overall}
            scope={scope}
        />
        {children}
    </View>
)

const PlayersTab = (props: Props): ReactElement => (
    <Panes
        paneWidth={wholeTableWidth(playerFigures(props.report.overall).length)}>
        {SIDES.map(side => (
            <SideTable
                key={side}
                {...props}
                side={side}
                grid={playersGrid(props.report, side)}
            />
        ))}
    </Panes>
)

const KeepersTab = (props: Props): ReactElement => (
    <Panes paneWidth={PANE_WIDTH}>
        {SIDES.map(side => (
            <SideTable
                key={side}
                {...props}
                side={side}
                grid={keepersGrid(props.report, side)}>
                <FigureTable
                    grid={savesByOriginGrid(
                        props.report.goalkeeping[side],
                        `gk-${side}`,
                    )}
                />
            </SideTable>
        ))}
    </Panes>
)

const TABS = { teams: TeamsTab, players: PlayersTab, keepers: KeepersTab }
export type FigureTabName = keyof typeof TABS

interface FilterProps extends Props {
    tab: FigureTabName
    onScope: (scope?: string) => void
}

/** The teams', players' or keepers' figures, below their filter by period. */
export function FigureTabs({
    report,
    tab,
    scope,
    onScope,
}: FilterProps): ReactElement {
    const Tab = TABS[tab]
    const parts = matchParts(report)
    const part = parts.find(({ name }) => name === scope)
    return (
        <>
            <WrapRow>
                {parts.length > 1 && (
                    <WrapRow
                        role="radiogroup"
                        aria-label="Period"
                        style={styles.filter}>
                        {[undefined, ...parts].map(one => (
                            <OptionChip
                                key={one?.name ?? 'all'}
                                text={one?.name ?? 'All'}
                                chosen={one === part}
                                testID={`period-${one?.periods[0] ?? 'all'}`}
                                onPress={() => onScope(one?.name)}
                            />
                        ))}
                    </WrapRow>
                )}
                {tab !== 'teams' && (
                    <AppText variant="caption">
                        Tap a player for their shot map.
                    </AppText>
                )}
            </WrapRow>
            <Tab
                report={part ? withinPeriods(report, part.periods) : report}
                scope={part?.name}
            />
        </>
    )
}
