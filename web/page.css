@font-face {
    font-family: MaterialDesignIcons;
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
    font-display: block;
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
    /* A slide from a shot button must not pull the page to refresh. */
    overscroll-behavior: none;
    background: #303030;
}

#root {
    display: flex;
}

/* A sideways slide must not be the browser's swipe back, which would leave the match. */
#tagging-board {
    touch-action: none;
    user-select: none;
    -webkit-user-select: none;
    -webkit-touch-callout: none;
}

/* A line-up that scrolls would take both directions back. */
#home-line-up,
#away-line-up {
    touch-action: pan-y;
}

[data-touch] {
    cursor: pointer;
}

[data-touch] * {
    pointer-events: none;
}

/* A browser, unlike a phone, takes no touches in a button's rounded-off corners. */
[data-touch]::after {
    content: '';
    position: absolute;
    inset: -2px;
}

/* The board's text is measured in the body's font. */
body,
.board-text {
    font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

.board-text {
    flex-shrink: 0;
    font-weight: 700;
    font-variant-numeric: tabular-nums;
    line-height: 1.17;
    /* Hinted letters are wider than they are measured. */
    text-rendering: geometricPrecision;
    text-align: center;
    white-space: nowrap;
}

.board-text.wraps {
    white-space: pre-line;
    overflow-wrap: anywhere;
}

.board-text.cut {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
}
