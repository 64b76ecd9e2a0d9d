import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import BackgroundSync from './components/BackgroundSync'
import ConfirmationDialog from './components/common/ConfirmationDialog'
import ToastHost from './components/common/ToastHost'
import { GatewayContext } from './context/GatewayContext'
import type { Gateways } from './gateways/types'
import { useStoredState } from './hooks/useStoredState'
import { useTheme } from './hooks/useTheme'
import RootNavigator from './navigation/RootNavigator'
import { queryClient } from './services/queryClient'

interface AppProps {
  gateways: Gateways
}

/** The whole app. The entry point supplies the gateways to the device and to outside services. */
const App = ({ gateways }: AppProps): ReactElement | null => {
  const { paperTheme } = useTheme()
  const isRestored = useStoredState(gateways.tokenStorage)
  if (!isRestored) {
    return null
  }

  return (
    <GatewayContext value={gateways}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PaperProvider theme={paperTheme}>
                <StatusBar style="light" />
                <BackgroundSync />
                <RootNavigator />
                <ConfirmationDialog />
              </PaperProvider>
              <ToastHost />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </GatewayContext>
  )
}

export default App
