import { useNavigation } from '@react-navigation/native'
import { isProfileComplete } from '@teledial/domain'
import { useProfile } from './useProfile'

/** Returns a function that runs an action for a member, and otherwise opens sign-in or onboarding. */
export const useMemberGate = (): ((action: () => void) => void) => {
  const navigation = useNavigation()
  const profile = useProfile()

  return (action) => {
    if (!profile) {
      navigation.navigate('SignIn')
    } else if (!isProfileComplete(profile)) {
      navigation.navigate('Onboarding')
    } else {
      action()
    }
  }
}
