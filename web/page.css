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
