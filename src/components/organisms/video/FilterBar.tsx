import { ACTION_TRAITS } from '@handball/types/match/action-types'
import { Overlay } from '@handball/components/atoms/DialogPanel'
import { PillButton } from '@handball/components/atoms/PillButton'
import { StyleSheet } from 'react-native'
import { VideoFilter } from '@handball/rules/video/video-filter'
import { numberText } from '@handball/wording/match/match-wording'
import { playerOf } from '@handball/rules/teams/roster'
import { useLineUps } from '@handball/hooks/match/use-match'
import { FilterDialog, filterOriginText } from './FilterDialog'
import { ReactElement, memo, useState } from 'react'

const styles = StyleSheet.create({ button: { maxWidth: '55%' } })

interface Props {
    filter: VideoFilter
    onChange: (filter: VideoFilter) => void
}

export const FilterBar = memo(({ filter, onChange }: Props): ReactElement => {
    const lineUps = useLineUps()
    const [open, setOpen] = useState(false)
    const lineUp = Object.values(lineUps).find(
        ({ team }) => team.id === filter.teamId,
    )
    const player = lineUp && playerOf(lineUp, filter.playerId)
    const chosen = [
        lineUp?.team.shortName,
        player && numberText(player),
        ...filter.types.map(type => ACTION_TRAITS[type].name),
        ...filter.origins.map(filterOriginText),
    ].filter(Boolean)
    return (
        <>
            <PillButton
                filled={chosen.length > 0}
                icon="filter-variant"
                label={chosen.join(' · ') || 'Filter'}
                testID="filter-open"
                style={styles.button}
                onPress={() => setOpen(true)}
            />
            {open && (
                <Overlay>
                    <FilterDialog
                        initial={filter}
                        onClose={next => {
                            setOpen(false)
                            onChange(next)
                        }}
                    />
                </Overlay>
            )}
        </>
    )
})
