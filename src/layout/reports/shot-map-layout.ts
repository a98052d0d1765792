import { figureFontSize } from './figure-font-size'
import { zoneText } from '@handball/wording/match/match-wording'
import { CourtLayout, courtLayout, zoneSpot } from '@handball/layout/court'
import { MapFigure, ShotMapFigures } from '@handball/types/reports/shot-map'
import { Rect, holds } from '@handball/utils/rects'
import { ZONES, Zone } from '@handball/types/match/action'

const HEIGHT_PER_WIDTH = 0.54
const MIN_HEIGHT = 176
const PLATE = { width: 64, height: 34, gap: 4 }

/** A zone's figure, on a plate that hides the lines beneath it. */
export interface ZonePlate extends MapFigure {
    zone: Zone
    rect: Rect
    /** Short enough for the plate. */
    label: string
    /** Of its figure: a season's `120/215` must fit too. */
    fontSize: number
    /** Its shots, as a share of those of the busiest zone. */
    heat: number
}

export interface ShotMapLayout {
    height: number
    court: CourtLayout
    plates: ZonePlate[]
}

export function shotMapLayout(
    { from }: ShotMapFigures,
    width: number,
): ShotMapLayout {
    const height = Math.max(Math.round(width * HEIGHT_PER_WIDTH), MIN_HEIGHT)
    const court = courtLayout({ left: 0, top: 0, width, height })
    const most = Math.max(1, ...ZONES.map(zone => from[zone].shots))
    const plates = ZONES.map(zone => {
        const spot = zoneSpot(court, zone)
        const room = court.zones[zone].width - PLATE.gap
        const plateWidth = holds(court.floor, spot)
            ? Math.min(room, PLATE.width)
            : room
        return {
            ...from[zone],
            zone,
            label: zoneText(zone),
            fontSize: figureFontSize(from[zone].text, plateWidth - PLATE.gap),
            heat: from[zone].shots / most,
            rect: {
                left: spot.x - plateWidth / 2,
                top: spot.y - PLATE.height / 2,
                width: plateWidth,
                height: PLATE.height,
            },
        }
    })
    return { height, court, plates }
}
