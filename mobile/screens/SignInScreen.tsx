import { isProfileComplete } from '@teledial/domain'
import { type ReactElement, useEffect, useState } from 'react'
import CodeEntryForm from '../components/account/CodeEntryForm'
import CodeRequestForm from '../components/account/CodeRequestForm'
import LogoHeading from '../components/account/LogoHeading'
import PasskeySignIn from '../components/account/PasskeySignIn'
import FormScreen from '../components/layout/FormScreen'
import { useProfile } from '../hooks/useProfile'
import { translateText } from '../lang/i18n'
import type { ScreenProps } from '../navigation/types'

/** Signs in with a mailed code or a passkey, then returns to the previous screen. */
const SignInScreen = ({ navigation }: ScreenProps<'SignIn'>): ReactElement => {
  const profile = useProfile()
  const [email, setEmail] = useState('')
  const [isCodeSent, setIsCodeSent] = useState(false)

  useEffect(() => {
    if (!profile || !navigation.isFocused()) {
      return
    }
    if (isProfileComplete(profile)) {
      navigation.goBack()
    } else {
      navigation.replace('Onboarding')
    }
  }, [navigation, profile])

  const showCodeEntry = (sentEmail: string): void => {
    setEmail(sentEmail)
    setIsCodeSent(true)
  }

  return (
    <FormScreen>
      <LogoHeading title={translateText(isCodeSent ? 'signIn.codeHeading' : 'signIn.heading')} />
      {isCodeSent ? (
        <CodeEntryForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <>
          <CodeRequestForm initialEmail={email} onCodeSent={showCodeEntry} />
          <PasskeySignIn />
        </>
      )}
    </FormScreen>
  )
}

export default SignInScreen
