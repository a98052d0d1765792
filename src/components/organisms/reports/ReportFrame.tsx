import { SPACE } from '@handball/theme/tokens'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'
import { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native'

/** From here the title bar has room for the buttons, and a phone on its side needs its height. */
const WIDE = 560

const styles = StyleSheet.create({
    content: {
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.sm,
        gap: SPACE.lg,
    },
    belowTabs: { paddingVertical: SPACE.lg },
    tools: { paddingRight: SPACE.md },
})

interface Props {
    title: string
    testID: string
    /** They stay in view: under the thumb, or in the title bar of a wide screen. */
    buttons: ReactNode
    tools?: ReactNode
    tabs?: ReactNode
    /** The content starts at its top whenever this changes. */
    page?: string
    children: ReactNode
}

/** A screen of figures, which unlike a form takes a tablet's whole width. */
export function ReportFrame({
    buttons,
    tools,
    tabs,
    page,
    children,
    ...frame
}: Props): ReactElement {
    const isWide = useWindowDimensions().width >= WIDE
    return (
        <ScreenFrame
            {...frame}
            ownScroll
            tools={
                <>
                    {tools}
                    {isWide && <View style={styles.tools}>{buttons}</View>}
                </>
            }
            footer={isWide ? undefined : buttons}>
            {tabs}
            <ScrollView
                key={page}
                testID={`${frame.testID}-content`}
                contentContainerStyle={[
                    styles.content,
                    tabs !== undefined && styles.belowTabs,
                ]}>
                {children}
            </ScrollView>
        </ScreenFrame>
    )
}
