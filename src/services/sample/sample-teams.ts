import { BySide } from '@handball/types/match/match'
import { bySide } from '@handball/rules/match/sides'
import { POSITIONS, Roster } from '@handball/types/teams/team'
import { TEAM_COLORS, newRoster } from '@handball/rules/teams/teams'

// Invented clubs and players: two sevens each, in the order of POSITIONS.
const CLUBS = {
    home: {
        team: {
            name: 'HC Falkenried',
            shortName: 'FAL',
            color: TEAM_COLORS.Blue,
        },
        sevens: [
            '1 Mara Lindholt, 4 Ines Kovar, 9 Tilda Brenn, 7 Noor Haldane, 14 Sanne Okoro, 21 Lea Marchetti, 5 Edda Rusk',
            '12 Juno Petrak, 3 Alva Dorn, 18 Rika Solberg, 10 Nele Amadi, 23 Pia Westrup, 11 Yara Feld, 8 Oda Lemaire',
        ],
    },
    away: {
        team: {
            name: 'Solvik Otters',
            shortName: 'SOL',
            color: TEAM_COLORS.Red,
        },
        sevens: [
            '16 Runa Eskel, 2 Clara Voight, 6 Maja Tervo, 13 Ebba Nakamura, 19 Liv Orban, 22 Zoe Harkin, 15 Freja Duarte',
            '1 Signe Maro, 17 Ida Kessel, 24 Thea Bakari, 8 Mila Strand, 27 Nora Quist, 9 Vera Lucan, 33 Aino Belmar',
        ],
    },
}

export const sampleRosters = (
    newId: () => string,
    now: number,
): BySide<Roster> =>
    bySide(side => {
        const { team } = newRoster({ id: newId(), ...CLUBS[side].team }, now)
        const players = CLUBS[side].sevens.flatMap(seven =>
            seven.split(', ').map((entry, place) => ({
                id: newId(),
                teamId: team.id,
                number: parseInt(entry, 10),
                name: entry.replace(/^\d+ /, ''),
                position: POSITIONS[place] ?? 'CB',
                active: true,
            })),
        )
        return { team: { ...team, isSample: true }, players }
    })
