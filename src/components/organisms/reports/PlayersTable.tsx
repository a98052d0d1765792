import { FigureTable } from '@handball/components/molecules/reports/FigureTable'
import { PlayerFiguresDialog } from './PlayerFiguresDialog'
import { BoxScore, PlayerLine, Tally } from '@handball/rules/reports/box-score'
import { FigureGrid, FigureRow } from '@handball/types/reports/figure-grid'
import { Goalkeeping, KeeperLine } from '@handball/rules/reports/goalkeeping'
import { ReactElement, useState } from 'react'
import { TOTAL_ROW, lineKey } from '@handball/wording/reports/line-grids'

interface Props {
    /** Made from `box` or from `goalkeeping`. */
    grid: FigureGrid
    box: BoxScore
    goalkeeping: Goalkeeping
    overall?: Tally
    /** Where the figures are narrowed: `1st half`. */
    scope?: string
}

/** A table of players or keepers. One touch on a row gives its figures and maps. */
export function PlayersTable({
    grid,
    box,
    goalkeeping,
    overall = box.total,
    scope,
}: Props): ReactElement {
    const [opened, setOpened] = useState<FigureRow>()
    const isOpened = (line: PlayerLine | KeeperLine): boolean =>
        lineKey(line) === opened?.key
    const isTotal = opened?.key === TOTAL_ROW.key
    return (
        <>
            <FigureTable grid={grid} onOpenRow={setOpened} />
            {opened && (
                <PlayerFiguresDialog
                    title={scope ? `${opened.name} · ${scope}` : opened.name}
                    tally={
                        isTotal ? box.total : box.lines.find(isOpened)?.tally
                    }
                    keeper={
                        isTotal
                            ? goalkeeping.total
                            : goalkeeping.lines.find(isOpened)
                    }
                    overall={overall}
                    onClose={() => setOpened(undefined)}
                />
            )}
        </>
    )
}
