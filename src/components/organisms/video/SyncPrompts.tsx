// What is still to be done before actions have their times in the video.
import { AppText } from '@handball/components/atoms/AppText'
import { PillButton } from '@handball/components/atoms/PillButton'
import { Playback } from '@handball/hooks/video/use-playback'
import { VideoLink } from '@handball/types/video/video-link'
import { errorShown } from '@handball/store/notice-state'
import { periodOf } from '@handball/rules/match/periods'
import { saveSync } from '@handball/store/video/link-video'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { useSaveSync } from '@handball/hooks/video/use-save-sync'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { videoTimeText } from '@handball/utils/video/video-time-text'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { RADIUS, SPACE } from '@handball/theme/tokens'
import { ReactElement, ReactNode } from 'react'
import {
    kickOffName,
    kickOffsOf,
    misplacedKickOff,
    withKickOffs,
} from '@handball/rules/video/kick-offs'

const useStyles = themedStyles(colors => ({
    panel: {
        padding: SPACE.md,
        borderWidth: 1,
        borderColor: colors.accent,
        borderRadius: RADIUS.md,
    },
}))

interface PromptProps {
    text: string
    children: ReactNode
}

const Prompt = ({ text, children }: PromptProps): ReactElement => (
    <Column testID="sync-prompt" style={useStyles().panel}>
        <AppText>{text}</AppText>
        <WrapRow>{children}</WrapRow>
    </Column>
)

interface StoppageProps {
    link: VideoLink
    stoppedSec: number
}

export function StoppagePrompt({
    link,
    stoppedSec,
}: StoppageProps): ReactElement {
    const dispatch = useStoreDispatch()
    const answer = (runsThroughStoppages: boolean) => () =>
        dispatch(saveSync({ value: { ...link, runsThroughStoppages } }))
    return (
        <Prompt
            text={`The match clock stood still for ${videoTimeText(stoppedSec)} in all. Does the video run on through those stoppages?`}>
            <PillButton
                filled
                label="It runs on"
                testID="stoppages-yes"
                onPress={answer(true)}
            />
            <PillButton
                label="It is cut"
                testID="stoppages-no"
                onPress={answer(false)}
            />
        </Prompt>
    )
}

interface KickOffProps {
    link: VideoLink
    period: number
    playback: Playback
    onType: () => void
}

export function KickOffPrompt({
    link,
    period,
    playback,
    onType,
}: KickOffProps): ReactElement {
    const dispatch = useStoreDispatch()
    const { match } = useMatchLog()
    const save = useSaveSync(link)
    const mark = async (): Promise<void> => {
        const sec = playback.position.current.sec
        const kickOffs = { ...kickOffsOf(link), [period]: Math.floor(sec) }
        const misplaced = misplacedKickOff(match, kickOffs)
        if (misplaced) {
            dispatch(errorShown(misplaced.problem))
        } else {
            await save(withKickOffs(link, kickOffs))
        }
    }
    return (
        <Prompt
            text={`Find ${kickOffName(periodOf(match, period))} in the video.`}>
            <PillButton
                filled
                label="Mark here"
                testID={`mark-kick-off-${period}`}
                disabled={playback.status !== 'ready'}
                onPress={mark}
            />
            <PillButton
                label="Type time"
                testID="type-kick-off"
                onPress={onType}
            />
        </Prompt>
    )
}
