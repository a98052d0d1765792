import { BoardWithVideo } from '@handball/components/organisms/video/BoardWithVideo'
import { Overlay } from '@handball/components/atoms/DialogPanel'
import { RouteProps } from '@handball/types/routes'
import { TagQuestion } from '@handball/components/organisms/tagging/TagQuestion'
import { TaggingBoard } from '@handball/components/organisms/tagging/TaggingBoard'
import { TaggingDialog } from '@handball/types/tagging/tagging-dialog'
import { TaggingDialogs } from '@handball/components/organisms/tagging/TaggingDialogs'
import { WhileInFront } from '@handball/components/organisms/tagging/WhileInFront'
import { selectTaggedVideo } from '@handball/store/tagging/live-selectors'
import { useIsFocused } from '@react-navigation/native'
import { useRunningClock } from '@handball/hooks/tagging/use-running-clock'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingTimers } from '@handball/hooks/tagging/use-tagging-timers'
import { ReactElement, useState } from 'react'

export function TaggingScreen({ route }: RouteProps<'Tagging'>): ReactElement {
    const [dialog, setDialog] = useState<TaggingDialog>()
    const inFront = useIsFocused()
    useRunningClock(route.params.matchId)
    useTaggingTimers()
    const video = useStoreValue(state =>
        selectTaggedVideo(state, route.params.matchId),
    )
    return (
        <>
            {video ? (
                <BoardWithVideo link={video} onOpen={setDialog} />
            ) : (
                <TaggingBoard onOpen={setDialog} />
            )}
            {inFront && <WhileInFront />}
            <TagQuestion />
            {dialog && (
                <Overlay>
                    <TaggingDialogs
                        dialog={dialog}
                        onOpen={setDialog}
                        onClose={() => setDialog(undefined)}
                    />
                </Overlay>
            )}
        </>
    )
}
