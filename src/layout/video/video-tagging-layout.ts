import { Rect } from '@handball/utils/rects'

const ASPECT = 16 / 9
/** The player's buttons fit on one line of this width. */
const PLAYER_BAR = { width: 320, height: 52 }
const LEAST_BOARD = { width: 480, height: 400 }
/** A tablet's board needs no more, so the picture gets the rest. */
const BOARD_SHARE = 0.42

type Size = Pick<Rect, 'width' | 'height'>

export interface VideoTaggingLayout {
    /** The picture and its buttons. */
    player: Rect
    picture: Size
    board: Rect
}

const pictureIn = (width: number, height: number): Size => {
    const fitted = Math.floor(
        Math.min(width, (height - PLAYER_BAR.height) * ASPECT),
    )
    return { width: fitted, height: Math.floor(fitted / ASPECT) }
}

/** The board lies below the player, or beside it on a screen that is wider than high. */
export function videoTaggingLayout(room: Rect): VideoTaggingLayout {
    const { left, top, width, height } = room
    if (width > height) {
        const wanted = Math.max(LEAST_BOARD.width, width * BOARD_SHARE)
        const boardWidth = Math.floor(
            Math.min(wanted, Math.max(width - PLAYER_BAR.width, width * 0.56)),
        )
        return {
            player: { ...room, width: width - boardWidth },
            picture: pictureIn(width - boardWidth, height),
            board: {
                ...room,
                left: left + width - boardWidth,
                width: boardWidth,
            },
        }
    }
    const picture = pictureIn(
        width,
        Math.max(height - LEAST_BOARD.height, height / 3),
    )
    const playerHeight = picture.height + PLAYER_BAR.height
    return {
        player: { ...room, height: playerHeight },
        picture,
        board: {
            ...room,
            top: top + playerHeight,
            height: height - playerHeight,
        },
    }
}
