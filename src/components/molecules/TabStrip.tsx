import { ReactElement } from 'react'
import { Tappable } from '@handball/components/atoms/Tappable'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { FONT_SIZE, MIN_TARGET, SPACE } from '@handball/theme/tokens'
import { Text, View } from 'react-native'
const useStyles = themedStyles(colors => ({
    strip: {
        flexDirection: 'row',
        borderBottomWidth: 1,
        borderColor: colors.line,
    },
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        minHeight: MIN_TARGET,
        paddingHorizontal: SPACE.xs,
        alignItems: 'center',
        justifyContent: 'center',
        borderBottomWidth: 3,
        borderColor: 'transparent',
    },
    chosen: { borderColor: colors.accent },
    text: {
        color: colors.mutedText,
        fontSize: FONT_SIZE.body - 1,
        fontWeight: '700',
    },
    chosenText: { color: colors.accent },
}))

interface Props<Name extends string> {
    /** Each tab's title, by its name. Its test id is `tab-NAME`. */
    titles: Record<Name, string>
    value: Name
    onChange: (name: Name) => void
}

export function TabStrip<Name extends string>({
    titles,
    value,
    onChange,
}: Props<Name>): ReactElement {
    const styles = useStyles()
    return (
        <View role="tablist" style={styles.strip}>
            {(Object.keys(titles) as Name[]).map(name => (
                <Tappable
                    key={name}
                    repeatable
                    role="tab"
                    label={titles[name]}
                    selected={name === value}
                    testID={`tab-${name}`}
                    onPress={() => onChange(name)}
                    style={[styles.tab, name === value && styles.chosen]}>
                    <Text
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.2}
                        style={[
                            styles.text,
                            name === value && styles.chosenText,
                        ]}>
                        {titles[name]}
                    </Text>
                </Tappable>
            ))}
        </View>
    )
}
