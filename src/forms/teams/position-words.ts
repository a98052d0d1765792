import { POSITIONS, Position } from '@handball/types/teams/team'

/** Besides the codes themselves: English words, then German codes and words. */
const WORDS: Record<Position, string> = {
    GK: 'goalkeeper goalkeepers keeper keepers goalie tw th tor torwart torhüter torhüterin',
    LW: 'leftwing leftwinger la linksaußen linksaussen',
    LB: 'leftback rl rückraumlinks',
    CB: 'centreback centerback middleback centre center playmaker rm rückraummitte',
    RB: 'rightback rr rückraumrechts',
    RW: 'rightwing rightwinger ra rechtsaußen rechtsaussen',
    PV: 'pivot lineplayer km kl kr kreis kreisläufer kreisläuferin kreismitte',
}

const POSITIONS_BY_WORD = new Map(
    POSITIONS.flatMap(position =>
        [position.toLowerCase(), ...WORDS[position].split(' ')].map(
            word => [word, position] as const,
        ),
    ),
)

/** People are called so too. */
const NAMES = /^(?:[Ll]a|Ra|Tor|Kreis|\w\. ?\w\.?|[A-Z][a-z]\.),?$/

/** For a cell that is known to hold a position. Of `RL/RM`, the first. */
export const positionNamed = (text: string): Position | undefined =>
    POSITIONS_BY_WORD.get(text.toLowerCase().replace(/[\s.,:()–—-]|\/.*/g, ''))

/** For words that may as well be part of a name. */
export const positionBesideName = (text: string): Position | undefined =>
    NAMES.test(text) ? undefined : positionNamed(text)
