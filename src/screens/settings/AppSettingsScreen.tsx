import { AppText } from '@handball/components/atoms/AppText'
import { BackupSection } from '@handball/components/organisms/backup/BackupSection'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ProSection } from '@handball/components/organisms/settings/ProSection'
import { ProgressDialog } from '@handball/components/molecules/ProgressDialog'
import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { SampleSection } from '@handball/components/organisms/settings/SampleSection'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'
import { Settings } from '@handball/types/settings/settings'
import { changeSettings } from '@handball/store/settings/change-settings'
import { deleteAllData } from '@handball/store/backup/delete-all-data'
import { selectSettings } from '@handball/store/selectors'
import { useLongWork } from '@handball/hooks/use-long-work'
import {
    Choice,
    SingleChoice,
} from '@handball/components/molecules/SingleChoice'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { Question, useAsk } from '@handball/hooks/use-ask'
import { StyleSheet, View } from 'react-native'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const styles = StyleSheet.create({ sections: { gap: SPACE.xl } })

const THEME_CHOICES: Choice<Settings['theme']>[] = [
    { value: 'dark', text: 'Dark' },
    { value: 'light', text: 'Light' },
]

const DELETE_QUESTION: Question = {
    title: 'Delete all data?',
    message:
        'Every team, player and match on this device is deleted. Only a backup can bring them back. Pro and the theme stay.',
    yes: 'Delete all',
    danger: true,
}

export function AppSettingsScreen(): ReactElement {
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const theme = useStoreValue(state => selectSettings(state).theme)
    const { title, progress, run } = useLongWork()
    const deleteAll = async (): Promise<void> => {
        if (await ask(DELETE_QUESTION)) {
            await run('Deleting all data', deleteAllData)
        }
    }
    return (
        <ScreenFrame title="Settings" testID="settings">
            <View style={styles.sections}>
                <BackupSection run={run} />
                <ProSection />
                <Column>
                    <AppText variant="heading">Appearance</AppText>
                    <SingleChoice
                        title="Theme"
                        testID="theme"
                        choices={THEME_CHOICES}
                        value={theme}
                        onChange={chosen =>
                            dispatch(
                                changeSettings({ theme: chosen }, 'the theme'),
                            )
                        }
                    />
                </Column>
                <SampleSection />
                <Column>
                    <AppText variant="heading">Start afresh</AppText>
                    <WrapRow>
                        <PillButton
                            danger
                            label="Delete all data"
                            testID="delete-all"
                            onPress={() => {
                                void deleteAll()
                            }}
                        />
                    </WrapRow>
                </Column>
            </View>
            {title !== undefined && (
                <ProgressDialog title={title} progress={progress} />
            )}
        </ScreenFrame>
    )
}
