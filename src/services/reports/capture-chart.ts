import type { CaptureChart } from './contracts'
import { captureRef } from 'react-native-view-shot'

// The chart lies off the screen, where iOS's default way of capturing can fail.
export const captureChart: CaptureChart = async holder =>
    captureRef(holder, {
        format: 'png',
        result: 'data-uri',
        useRenderInContext: true,
    })
