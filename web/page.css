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

[data-touch] {
    cursor: pointer;
    touch-action: none;
    user-select: none;
    -webkit-user-select: none;
    -webkit-touch-callout: none;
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

.board-text {
    max-width: 100%;
    overflow: hidden;
    flex-shrink: 0;
    font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
    font-weight: 700;
    font-variant-numeric: tabular-nums;
    line-height: 1.17;
    text-align: center;
}

.board-text.lines-1 {
    white-space: nowrap;
    text-overflow: ellipsis;
}

.board-text.lines-2 {
    max-height: 2.34em;
    white-space: pre-line;
}
