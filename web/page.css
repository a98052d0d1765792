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

[data-touch='dims']:active {
    opacity: 0.6;
}

/* A browser, unlike a phone, takes no touches in a key's rounded-off corners. */
[data-touch]::after {
    content: '';
    position: absolute;
    inset: -2px;
}
