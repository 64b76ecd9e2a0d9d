import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Icon, { type IconName } from '../components/common/Icon'
import { TAB_BAR_HEIGHT } from '../config/theme.config'
import { useTheme } from '../hooks/useTheme'
import { type TextKey, translateText } from '../lang/i18n'
import ArticlesScreen from '../screens/ArticlesScreen'
import EventsScreen from '../screens/EventsScreen'
import GalleryScreen from '../screens/GalleryScreen'
import MeScreen from '../screens/MeScreen'
import ModelsScreen from '../screens/ModelsScreen'
import { buildHeaderOptions } from './headerOptions'
import type { TabParamList } from './types'

const Tab = createBottomTabNavigator<TabParamList>()

const buildTabOptions = (titleKey: TextKey, icon: IconName, focusedIcon: IconName): BottomTabNavigationOptions => ({
  title: translateText(titleKey),
  tabBarIcon: ({ focused }) =>
    focused ? <Icon name={focusedIcon} size={26} /> : <Icon name={icon} size={26} color="textSecondary" />,
})

/** The five bottom tabs. */
const TabNavigator = (): ReactElement => {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  return (
    <Tab.Navigator
      screenOptions={{
        ...buildHeaderOptions(colors),
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarInactiveTintColor: colors.textSecondary,
      }}
    >
      <Tab.Screen
        name="Models"
        component={ModelsScreen}
        options={buildTabOptions('models.title', 'car-outline', 'car')}
      />
      <Tab.Screen
        name="Gallery"
        component={GalleryScreen}
        options={buildTabOptions('gallery.title', 'image-outline', 'image')}
      />
      <Tab.Screen
        name="Articles"
        component={ArticlesScreen}
        options={buildTabOptions('articles.title', 'book-open-outline', 'book-open')}
      />
      <Tab.Screen
        name="Events"
        component={EventsScreen}
        options={buildTabOptions('events.title', 'calendar-outline', 'calendar')}
      />
      <Tab.Screen name="Me" component={MeScreen} options={buildTabOptions('me.title', 'account-outline', 'account')} />
    </Tab.Navigator>
  )
}

const styles = StyleSheet.create({
  label: { fontSize: 12, lineHeight: 16 },
})

export default TabNavigator
