import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import AccountSettings from '../components/account/AccountSettings'
import HelpLinks from '../components/account/HelpLinks'
import NotificationSettings from '../components/account/NotificationSettings'
import ProfileCard from '../components/account/ProfileCard'
import SignInCard from '../components/account/SignInCard'
import ListRow from '../components/common/ListRow'
import QueryFallback from '../components/common/QueryFallback'
import RowGroup from '../components/common/RowGroup'
import Section from '../components/common/Section'
import OwnCarList from '../components/garage/OwnCarList'
import ScrollScreen from '../components/layout/ScrollScreen'
import { useRefreshControl } from '../hooks/useRefreshControl'
import { translateText } from '../lang/i18n'
import * as GarageService from '../services/GarageService'
import * as ProfileService from '../services/ProfileService'
import { queryClient } from '../services/queryClient'
import { useIsSignedIn } from '../stores/sessionStore'

/** The member's profile, cars and settings, or the invitation to sign in. */
const MeScreen = (): ReactElement => {
  const navigation = useNavigation()
  const isSignedIn = useIsSignedIn()
  const profileQuery = useQuery({ ...ProfileService.profileQuery, enabled: isSignedIn })
  const profile = isSignedIn ? profileQuery.data : undefined
  const refreshControl = useRefreshControl(() => {
    void queryClient.invalidateQueries(GarageService.ownCarsQuery)
    return profileQuery.refetch()
  })

  return (
    <ScrollScreen refreshControl={isSignedIn ? refreshControl : undefined}>
      {!isSignedIn && <SignInCard />}
      {isSignedIn && !profile && <QueryFallback query={profileQuery} />}
      {profile && <ProfileCard profile={profile} />}
      {profile && <OwnCarList />}
      <Section title={translateText('me.buying')}>
        <RowGroup>
          <ListRow
            icon="clipboard-check-outline"
            title={translateText('viewings.title')}
            subtitle={translateText('viewings.subtitle')}
            onPress={() => navigation.navigate('Viewings')}
          />
        </RowGroup>
      </Section>
      {profile && <NotificationSettings profile={profile} />}
      {isSignedIn && <AccountSettings />}
      <HelpLinks />
    </ScrollScreen>
  )
}

export default MeScreen
