import { AppText } from '@handball/components/atoms/AppText'
import { Column } from '@handball/components/atoms/Stacks'
import { Merge } from '@handball/rules/backup/merge'
import { Parsed } from '@handball/utils/parsed'
import { ReactElement } from 'react'
import { countText } from '@handball/utils/text'
import { scoreChangeText } from '@handball/wording/backup/backup-wording'
import { selectRoster } from '@handball/store/selectors'
import { shallowEqual } from 'react-redux'
import { useStoreValue } from '@handball/hooks/use-store'

/** What Merge would do to the scores. With no `plan`, that is still being worked out. */
export function MergePreview({ plan }: { plan?: Parsed<Merge> }): ReactElement {
    const lines = useStoreValue(
        state =>
            (plan?.value?.scoreChanges ?? []).map(change =>
                scoreChangeText(change, teamId => selectRoster(state, teamId)),
            ),
        shallowEqual,
    )
    if (!plan) {
        return <AppText>Comparing it with this device…</AppText>
    }
    if (plan.problem !== undefined) {
        return (
            <AppText variant="error">
                It cannot be merged. {plan.problem}
            </AppText>
        )
    }
    return (
        <Column testID="import-score-changes">
            <AppText variant={lines.length > 0 ? 'strong' : 'body'}>
                {lines.length > 0
                    ? `Merge will change ${countText(lines.length, 'score')}:`
                    : 'No score on this device will change with Merge.'}
            </AppText>
            {lines.map((line, at) => (
                <AppText key={at}>{line}</AppText>
            ))}
        </Column>
    )
}
