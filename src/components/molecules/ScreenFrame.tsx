import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { AppText } from '@handball/components/atoms/AppText'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useNavigator } from '@handball/hooks/use-navigator'
import { CONTENT_WIDTH, SPACE } from '@handball/theme/tokens'
import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native'
import { ReactElement, ReactNode } from 'react'

const centred = {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
} as const

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: {
        minHeight: 56,
        paddingHorizontal: SPACE.xs,
        flexDirection: 'row',
        alignItems: 'center',
    },
    title: { flex: 1, paddingHorizontal: SPACE.xs },
    firstTitle: { paddingLeft: SPACE.md },
    content: { ...centred, flexGrow: 1, padding: SPACE.lg, gap: SPACE.lg },
    footer: {
        ...centred,
        padding: SPACE.lg,
        paddingTop: SPACE.sm,
        gap: SPACE.sm,
    },
})

/** For the `contentContainerStyle` of a list in a frame with `ownScroll`. */
export const listContentStyle = StyleSheet.create({
    list: { ...centred, flexGrow: 1, padding: SPACE.lg, gap: SPACE.sm },
}).list

interface Props {
    title: string
    children?: ReactNode
    /** Icon buttons at the end of the title bar. */
    tools?: ReactNode
    /** Stays in view below the content. */
    footer?: ReactNode
    /** The children bring their own list or scroll view. */
    ownScroll?: boolean
    /** The first screen has nowhere to go back to. */
    first?: boolean
    testID?: string
}

/** The title bar, safe areas, scrolling and keyboard room of a screen. */
export function ScreenFrame({
    title,
    children,
    tools,
    footer,
    ownScroll,
    first,
    testID,
}: Props): ReactElement {
    const navigator = useNavigator()
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <SafeAreaView style={styles.fill} testID={testID}>
                <View style={styles.header}>
                    {!first && (
                        <AppIconButton
                            icon="arrow-left"
                            label="Back"
                            testID="nav-back"
                            onPress={() => navigator.goBack()}
                        />
                    )}
                    <AppText
                        variant="title"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.2}
                        style={[styles.title, first && styles.firstTitle]}>
                        {title}
                    </AppText>
                    {tools}
                </View>
                {ownScroll ? (
                    <View style={styles.fill}>{children}</View>
                ) : (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}>
                        {children}
                    </ScrollView>
                )}
                {footer && <View style={styles.footer}>{footer}</View>}
            </SafeAreaView>
        </KeyboardAvoidingView>
    )
}
