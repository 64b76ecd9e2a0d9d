import { useNavigation } from '@react-navigation/native'
import { isProfileComplete, type Profile } from '@teledial/domain'
import type { ReactElement } from 'react'
import { translateText } from '../../lang/i18n'
import ActionButton from '../common/ActionButton'
import AppText from '../common/AppText'
import Caption from '../common/Caption'
import Card from '../common/Card'
import Column from '../common/Column'
import Notice from '../common/Notice'
import Pill from '../common/Pill'
import Row from '../common/Row'

interface ProfileCardProps {
  profile: Profile
}

/** The member's name, region and badge, or the prompt to finish the first sign-in. */
const ProfileCard = ({ profile }: ProfileCardProps): ReactElement => {
  const navigation = useNavigation()
  if (!isProfileComplete(profile)) {
    return (
      <Notice
        message={translateText('profile.incomplete')}
        action={{ label: translateText('profile.finish'), onPress: () => navigation.navigate('Onboarding') }}
      />
    )
  }

  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Row canWrap>
            <AppText variant="heading">{profile.displayName}</AppText>
            {profile.role === 'editor' && <Pill tone="warning" label={translateText('profile.editorBadge')} />}
          </Row>
          {profile.region !== null && <Caption>{profile.region}</Caption>}
          <Caption>{profile.email}</Caption>
        </Column>
        <ActionButton
          variant="text"
          label={translateText('common.edit')}
          accessibilityLabel={translateText('profile.edit')}
          requiresNetwork
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      </Row>
      {profile.isSuspended && (
        <Notice isError message={translateText('profile.suspended', { supportEmail: profile.supportEmail })} />
      )}
    </Card>
  )
}

export default ProfileCard
