export type ShotOutcome = 'goal' | 'miss' | 'save'

export type CountedFigure =
    | 'turnovers'
    | 'interceptions'
    | 'fouls'
    | 'suspensions'
    | 'yellowCards'
    | 'timeouts'

export interface ActionTraits {
    name: string
    /** How it reads for the team that it is logged for. */
    tone: 'gain' | 'loss' | 'defence' | 'neutral' | 'caution'
    /** On shots. A save is logged for the keeper's team. */
    outcome?: ShotOutcome
    /** On shots that are not from open play. They are chosen by their outcome. */
    setPiece?: 'sevenMeter' | 'shootOut'
    /** The player's figure that it adds to, unless it is a shot. */
    figure?: CountedFigure
    punishment?: 'suspension' | 'disqualification'
    /** It can be logged for a suspended player without a question. */
    offCourt?: true
    /** It cannot happen in a shoot-out. */
    ofOpenPlay?: true
    /** It has no player. */
    ofTeam?: true
    stopsClock?: true
}

const TRAITS = {
    goal: { name: 'Goal', tone: 'gain', outcome: 'goal' },
    miss: { name: 'Miss', tone: 'loss', outcome: 'miss' },
    save: { name: 'Save', tone: 'defence', outcome: 'save' },
    turnover: {
        name: 'Turnover',
        tone: 'loss',
        figure: 'turnovers',
        ofOpenPlay: true,
    },
    interception: {
        name: 'Interception',
        tone: 'defence',
        figure: 'interceptions',
        ofOpenPlay: true,
    },
    foul: { name: 'Foul', tone: 'neutral', figure: 'fouls', offCourt: true },
    suspension: {
        name: 'Suspension',
        tone: 'caution',
        figure: 'suspensions',
        punishment: 'suspension',
    },
    yellowCard: { name: 'Yellow card', tone: 'caution', figure: 'yellowCards' },
    redCard: { name: 'Red card', tone: 'loss', punishment: 'disqualification' },
    blueCard: {
        name: 'Blue card',
        tone: 'loss',
        punishment: 'disqualification',
    },
    timeout: {
        name: 'Time-out',
        tone: 'neutral',
        figure: 'timeouts',
        ofTeam: true,
        stopsClock: true,
    },
    sevenMeterGoal: {
        name: 'Goal',
        tone: 'gain',
        outcome: 'goal',
        setPiece: 'sevenMeter',
    },
    sevenMeterMiss: {
        name: 'Miss',
        tone: 'loss',
        outcome: 'miss',
        setPiece: 'sevenMeter',
    },
    shootOutGoal: {
        name: 'Shoot-out goal',
        tone: 'gain',
        outcome: 'goal',
        setPiece: 'shootOut',
    },
    shootOutMiss: {
        name: 'Shoot-out miss',
        tone: 'loss',
        outcome: 'miss',
        setPiece: 'shootOut',
    },
    shootOutSave: {
        name: 'Shoot-out save',
        tone: 'defence',
        outcome: 'save',
        setPiece: 'shootOut',
    },
} as const satisfies Record<string, ActionTraits>

export type MatchActionType = keyof typeof TRAITS

/** What each type is and does. A new type is a row here. */
export const ACTION_TRAITS: Record<MatchActionType, ActionTraits> = TRAITS

export const ACTION_TYPES = Object.keys(TRAITS) as MatchActionType[]

/** What a user chooses. The set pieces follow from a shot's origin and period. */
export type BaseType = {
    [Type in MatchActionType]: (typeof TRAITS)[Type] extends {
        setPiece: string
    }
        ? never
        : Type
}[MatchActionType]

const isBaseType = (type: MatchActionType): type is BaseType =>
    !ACTION_TRAITS[type].setPiece

export const BASE_TYPES = ACTION_TYPES.filter(isBaseType)

export const CARD_TYPES = [
    'yellowCard',
    'redCard',
    'blueCard',
] as const satisfies BaseType[]
export type CardType = (typeof CARD_TYPES)[number]
