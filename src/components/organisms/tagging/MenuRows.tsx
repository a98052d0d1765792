import { IconName } from '@handball/components/atoms/AppIcon'
import { ListRow } from '@handball/components/molecules/ListRow'
import { ReactElement } from 'react'
import { View } from 'react-native'

export interface MenuItem {
    testID: string
    title: string
    icon: IconName
    act: () => unknown
}

interface Props {
    items: (MenuItem | false | undefined)[]
    onClose: () => void
}

export const MenuRows = ({ items, onClose }: Props): ReactElement => (
    <View>
        {items.map(
            item =>
                item && (
                    <ListRow
                        key={item.testID}
                        testID={item.testID}
                        title={item.title}
                        icon={item.icon}
                        onPress={() => {
                            onClose()
                            item.act()
                        }}
                    />
                ),
        )}
    </View>
)
