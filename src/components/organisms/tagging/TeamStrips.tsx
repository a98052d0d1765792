import { ReactNode } from 'react'
import { SIDES } from '@handball/types/match/match'
import { ShootOutStrip } from '@handball/components/molecules/tagging/ShootOutStrip'
import { SuspensionStrip } from '@handball/components/molecules/tagging/SuspensionStrip'
import { selectShootOut } from '@handball/store/tagging/live-selectors'
import { useMatchId } from '@handball/hooks/match/use-match'
import { useStoreValue } from '@handball/hooks/use-store'

/** Each team's running suspensions, or its throws during a shoot-out. */
export function TeamStrips(): ReactNode {
    const matchId = useMatchId()
    const shootOut = useStoreValue(state => selectShootOut(state, matchId))
    return SIDES.map(side =>
        shootOut ? (
            <ShootOutStrip key={side} side={side} shootOut={shootOut} />
        ) : (
            <SuspensionStrip key={side} side={side} />
        ),
    )
}
