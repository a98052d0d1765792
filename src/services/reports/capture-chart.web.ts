import type { CaptureChart } from './contracts'

/** In a browser the chart is an SVG element already, which prints sharply. */
export const captureChart: CaptureChart = async holder => {
    const svg = (holder as unknown as HTMLElement).firstChild as SVGElement
    return `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`
}
