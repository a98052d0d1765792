import { BySide } from '@handball/types/match/match'
import { bySide } from '@handball/rules/match/sides'
import { onlyActive } from '@handball/rules/teams/roster'
import { tilePlaces } from '@handball/layout/tagging/tile-grid'
import { useLineUps } from '@handball/hooks/match/use-match'
import { useState } from 'react'

/** The places of both teams' tiles. They stay as they are while added numbers fit. */
export function useTilePlaces(): BySide<number> {
    const lineUps = useLineUps()
    const players = bySide(side => onlyActive(lineUps[side]).length)
    const [kept, keep] = useState(() => tilePlaces(players))
    const places = tilePlaces(players, kept)
    if (places !== kept) {
        keep(places)
    }
    return places
}
