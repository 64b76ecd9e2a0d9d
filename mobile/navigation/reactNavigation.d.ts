import type { RootStackParamList } from './types'

// Gives useNavigation() the app's route names and parameters.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
