import { ClockFace } from '@handball/components/molecules/tagging/ClockFace'
import { OpensDialog } from '@handball/types/tagging/tagging-dialog'
import { ReactElement } from 'react'
import { SideScore } from '@handball/components/molecules/tagging/SideScore'
import { useMatchId } from '@handball/hooks/match/use-match'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'

export function Scoreboard({ onOpen }: OpensDialog): ReactElement {
    const navigator = useNavigator()
    const matchId = useMatchId()
    const { scores } = useTaggingLayout()
    const openGlance = (): void => navigator.navigate('Glance', { matchId })
    return (
        <>
            <SideScore side="home" rect={scores.home} onPress={openGlance} />
            <ClockFace onPress={() => onOpen({ name: 'clock' })} />
            <SideScore side="away" rect={scores.away} onPress={openGlance} />
        </>
    )
}
