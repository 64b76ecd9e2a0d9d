import { NavigationContainer, StackActions, useNavigationContainerRef } from '@react-navigation/native'
import { type ReactElement, useEffect, useState } from 'react'
import { useGateways } from '../context/GatewayContext'
import { useTheme } from '../hooks/useTheme'
import StackNavigator from './StackNavigator'
import type { RootStackParamList } from './types'

/** The navigation container, which also opens the car or event of a tapped notification. */
const RootNavigator = (): ReactElement => {
  const { notifications } = useGateways()
  const { navigationTheme } = useTheme()
  const navigation = useNavigationContainerRef<RootStackParamList>()
  const [isReady, setIsReady] = useState(false)

  useEffect(() => {
    if (isReady) {
      return notifications.onNotificationTap((data) =>
        navigation.dispatch(StackActions.push('eventId' in data ? 'EventDetail' : 'CarDetail', data)),
      )
    }
  }, [isReady, navigation, notifications])

  return (
    <NavigationContainer ref={navigation} theme={navigationTheme} onReady={() => setIsReady(true)}>
      <StackNavigator />
    </NavigationContainer>
  )
}

export default RootNavigator
