export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const

export const RADIUS = { sm: 6, md: 10, lg: 18, pill: 999 } as const

export const FONT_SIZE = {
    caption: 13,
    body: 16,
    heading: 20,
    title: 26,
} as const

/** The smallest target for a thumb, in dp. */
export const MIN_TARGET = 44

/** Lists and forms stay this narrow on a tablet. */
export const CONTENT_WIDTH = 720

export const PRESSED_OPACITY = 0.6

/**
 * The background of an unseen view that must stop touches. On Android,
 * gesture-handler passes them through one that is wholly transparent.
 */
export const ALMOST_CLEAR = '#00000001'
