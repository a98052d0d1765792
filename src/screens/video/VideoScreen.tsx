import { AppText } from '@handball/components/atoms/AppText'
import { Explanation } from '@handball/components/molecules/Explanation'
import { LinkVideoForm } from '@handball/components/organisms/video/LinkVideoForm'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { RouteProps } from '@handball/types/routes'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'
import { VideoAnalysis } from '@handball/components/organisms/video/VideoAnalysis'
import { selectIsPro } from '@handball/store/selectors'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { useStoreValue } from '@handball/hooks/use-store'
import { useVideoTidying } from '@handball/hooks/video/use-video-tidying'

export function VideoScreen({ navigation }: RouteProps<'Video'>): ReactElement {
    const isPro = useStoreValue(selectIsPro)
    const { match, videoLink } = useMatchLog()
    useVideoTidying()

    if (!isPro) {
        return (
            <ScreenFrame title="Video">
                <Explanation
                    icon="lock"
                    testID="video-locked"
                    title="Video analysis needs Pro"
                    message="Link a video, jump to any action and play highlights.">
                    <PillButton
                        filled
                        label="See Pro"
                        testID="video-unlock"
                        onPress={() => navigation.navigate('Paywall')}
                    />
                </Explanation>
            </ScreenFrame>
        )
    }
    if (match.isSample) {
        return (
            <ScreenFrame title="Video">
                <Explanation
                    icon="video-off-outline"
                    testID="video-sample"
                    title="The sample has no video"
                    message="It cannot be changed. Open a match that you tagged to link its video."
                />
            </ScreenFrame>
        )
    }
    return videoLink ? (
        <VideoAnalysis link={videoLink} />
    ) : (
        <ScreenFrame title="Video">
            <AppText>
                Link this match's video and mark the kick-offs. Every action
                then leads to its moment.
            </AppText>
            <LinkVideoForm />
        </ScreenFrame>
    )
}
