import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import Icon, { type IconName } from '../components/common/Icon'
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

const buildTabOptions = (titleKey: TextKey, icon: IconName): BottomTabNavigationOptions => ({
  title: translateText(titleKey),
  tabBarIcon: ({ focused }) => <Icon name={icon} size={26} color={focused ? 'primary' : 'textSecondary'} />,
})

/** The five bottom tabs. */
const TabNavigator = (): ReactElement => {
  const { colors } = useTheme()
  return (
    <Tab.Navigator
      screenOptions={{
        ...buildHeaderOptions(colors),
        tabBarActiveBackgroundColor: colors.primaryContainer,
        tabBarInactiveTintColor: colors.textSecondary,
      }}
    >
      <Tab.Screen name="Models" component={ModelsScreen} options={buildTabOptions('models.title', 'car-sports')} />
      <Tab.Screen
        name="Gallery"
        component={GalleryScreen}
        options={buildTabOptions('gallery.title', 'image-outline')}
      />
      <Tab.Screen
        name="Articles"
        component={ArticlesScreen}
        options={buildTabOptions('articles.title', 'book-open-outline')}
      />
      <Tab.Screen
        name="Events"
        component={EventsScreen}
        options={buildTabOptions('events.title', 'calendar-outline')}
      />
      <Tab.Screen name="Me" component={MeScreen} options={buildTabOptions('me.title', 'account-outline')} />
    </Tab.Navigator>
  )
}

export default TabNavigator
