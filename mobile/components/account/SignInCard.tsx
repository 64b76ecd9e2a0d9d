import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { translateText } from '../../lang/i18n'
import ActionButton from '../common/ActionButton'
import AppText from '../common/AppText'
import Card from '../common/Card'
import Row from '../common/Row'
import AppLogo from './AppLogo'

/** Invites a visitor to sign in. */
const SignInCard = (): ReactElement => {
  const navigation = useNavigation()
  return (
    <Card>
      <Row gap="lg">
        <AppLogo />
        <AppText role="heading" variant="heading">
          {translateText('me.invitation')}
        </AppText>
      </Row>
      <AppText color="textSecondary">{translateText('me.invitationDetail')}</AppText>
      <ActionButton label={translateText('signIn.title')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  )
}

export default SignInCard
