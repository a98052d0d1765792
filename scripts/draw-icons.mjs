// Draws the app icon for both phones: a ball above the dashed 9-metre line.
import { chromium } from '@playwright/test'
import { inProject } from './project.mjs'
import { writeFileSync } from 'node:fs'
import { OFFLINE_FLAGS, findChromium } from './chromium.mjs'

const GROUND = '#303030'
const ACCENT = '#ffd600'

// On Android's grid of 108, whose middle 72 are shown.
const CENTRE = { x: 54, y: 52 }
const point = (radius, degrees) => {
    const angle = (degrees * Math.PI) / 180
    const x = CENTRE.x + radius * Math.cos(angle)
    const y = CENTRE.y + radius * Math.sin(angle)
    return `${x.toFixed(2)},${y.toFixed(2)}`
}
const arc = (radius, from, to) =>
    `M${point(radius, from)} A${radius},${radius} 0 0 1 ${point(radius, to)}`

// The seams are gaps, so that the icon also works in one colour.
const CORNERS = [15, 75, 135, 195, 255, 315]
const middlePanel = `M${CORNERS.map(corner => point(9, corner)).join(' L')} Z`
const outerPanel = corner =>
    `${arc(21, corner + 2.5, corner + 57.5)} L${point(10.6, corner + 55)} L${point(10.6, corner + 5)} Z`
const dash = middle => arc(28, middle - 6.5, middle + 6.5)

const SHAPES = [
    { name: 'ball', fill: [middlePanel, ...CORNERS.map(outerPanel)].join(' ') },
    {
        name: 'line',
        stroke: [15, 40, 65, 90, 115, 140, 165].map(dash).join(' '),
    },
]
const LINE_WIDTH = 2.6

const androidPath = ({ name, fill, stroke }) =>
    fill
        ? `    <path android:name="${name}" android:fillColor="${ACCENT}" android:pathData="${fill}" />`
        : `    <path android:name="${name}" android:strokeColor="${ACCENT}" android:strokeWidth="${LINE_WIDTH}" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="${stroke}" />`

writeFileSync(
    inProject('android/app/src/main/res/drawable/ic_launcher_foreground.xml'),
    `<!-- Written by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
${SHAPES.map(androidPath).join('\n')}
</vector>
`,
)

const svgPath = ({ fill, stroke }) =>
    fill
        ? `<path fill="${ACCENT}" d="${fill}" />`
        : `<path fill="none" stroke="${ACCENT}" stroke-width="${LINE_WIDTH}" stroke-linecap="round" stroke-linejoin="round" d="${stroke}" />`

const browser = await chromium.launch({
    executablePath: findChromium(),
    args: OFFLINE_FLAGS,
})
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } })
await page.setContent(
    `<body style="margin: 0; background: ${GROUND}"><svg display="block" viewBox="16 18 76 76">${SHAPES.map(svgPath).join('')}</svg>`,
)
await page.screenshot({
    path: inProject(
        'ios/HandballStats/Images.xcassets/AppIcon.appiconset/icon.png',
    ),
})
await browser.close()
