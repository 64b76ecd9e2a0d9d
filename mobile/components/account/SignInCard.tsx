import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { translateText } from '../../lang/i18n'
import ActionButton from '../common/ActionButton'
import AppText from '../common/AppText'
import Card from '../common/Card'
import LogoHeading from './LogoHeading'

/** Invites a visitor to sign in. */
const SignInCard = (): ReactElement => {
  const navigation = useNavigation()
  return (
    <Card>
      <LogoHeading title={translateText('me.invitation')} />
      <AppText color="textSecondary">{translateText('me.invitationDetail')}</AppText>
      <ActionButton label={translateText('signIn.title')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  )
}

export default SignInCard
