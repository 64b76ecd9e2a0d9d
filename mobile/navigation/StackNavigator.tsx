import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { useTheme } from '../hooks/useTheme'
import { type TextKey, translateText } from '../lang/i18n'
import AboutScreen from '../screens/AboutScreen'
import ArticleReaderScreen from '../screens/ArticleReaderScreen'
import BlockedMembersScreen from '../screens/BlockedMembersScreen'
import CarDetailScreen from '../screens/CarDetailScreen'
import CarEditorScreen from '../screens/CarEditorScreen'
import ChassisDecoderScreen from '../screens/ChassisDecoderScreen'
import DeleteAccountScreen from '../screens/DeleteAccountScreen'
import EventDetailScreen from '../screens/EventDetailScreen'
import ListingEditorScreen from '../screens/ListingEditorScreen'
import ModelDetailScreen from '../screens/ModelDetailScreen'
import OnboardingScreen from '../screens/OnboardingScreen'
import PasskeysScreen from '../screens/PasskeysScreen'
import PhotoViewerScreen from '../screens/PhotoViewerScreen'
import ProfileEditorScreen from '../screens/ProfileEditorScreen'
import ReportCarScreen from '../screens/ReportCarScreen'
import ServiceHistoryScreen from '../screens/ServiceHistoryScreen'
import ServiceRecordEditorScreen from '../screens/ServiceRecordEditorScreen'
import SignInScreen from '../screens/SignInScreen'
import ViewingChecklistScreen from '../screens/ViewingChecklistScreen'
import ViewingEditorScreen from '../screens/ViewingEditorScreen'
import ViewingsScreen from '../screens/ViewingsScreen'
import { useIsSignedIn } from '../stores/sessionStore'
import { buildHeaderOptions } from './headerOptions'
import TabNavigator from './TabNavigator'
import type { RootStackParamList } from './types'

const Stack = createNativeStackNavigator<RootStackParamList>()

const buildOptions = (titleKey: TextKey): NativeStackNavigationOptions => ({ title: translateText(titleKey) })

/** Every screen. The member screens exist only while signed in, so signing out also closes them. */
const StackNavigator = (): ReactElement => {
  const { colors } = useTheme()
  const isSignedIn = useIsSignedIn()

  return (
    <Stack.Navigator
      screenOptions={{
        ...buildHeaderOptions(colors),
        headerBackButtonDisplayMode: 'minimal',
        headerBackButtonMenuEnabled: false,
      }}
    >
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{ ...buildOptions('common.back'), headerShown: false }}
      />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ headerShown: false, animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="ModelDetail" component={ModelDetailScreen} options={buildOptions('car.model')} />
      <Stack.Screen name="ChassisDecoder" component={ChassisDecoderScreen} options={buildOptions('decoder.title')} />
      <Stack.Screen name="CarDetail" component={CarDetailScreen} options={buildOptions('car.title')} />
      <Stack.Screen
        name="ArticleReader"
        component={ArticleReaderScreen}
        options={buildOptions('articles.readerTitle')}
      />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} options={buildOptions('events.detailTitle')} />
      <Stack.Screen name="Viewings" component={ViewingsScreen} options={buildOptions('viewings.title')} />
      <Stack.Screen
        name="ViewingEditor"
        component={ViewingEditorScreen}
        options={buildOptions('viewings.editorTitle')}
      />
      <Stack.Screen
        name="ViewingChecklist"
        component={ViewingChecklistScreen}
        options={buildOptions('viewings.checklistTitle')}
      />
      <Stack.Screen name="About" component={AboutScreen} options={buildOptions('about.title')} />
      <Stack.Screen name="SignIn" component={SignInScreen} options={buildOptions('signIn.title')} />
      {isSignedIn && (
        <>
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            options={buildOptions('profile.onboardingTitle')}
          />
          <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} options={buildOptions('profile.edit')} />
          <Stack.Screen name="CarEditor" component={CarEditorScreen} options={buildOptions('garage.addCar')} />
          <Stack.Screen name="ListingEditor" component={ListingEditorScreen} options={buildOptions('listing.title')} />
          <Stack.Screen
            name="ServiceHistory"
            component={ServiceHistoryScreen}
            options={buildOptions('history.title')}
          />
          <Stack.Screen
            name="ServiceRecordEditor"
            component={ServiceRecordEditorScreen}
            options={buildOptions('history.addRecord')}
          />
          <Stack.Screen name="ReportCar" component={ReportCarScreen} options={buildOptions('moderation.reportTitle')} />
          <Stack.Screen
            name="BlockedMembers"
            component={BlockedMembersScreen}
            options={buildOptions('moderation.blockedMembers')}
          />
          <Stack.Screen name="Passkeys" component={PasskeysScreen} options={buildOptions('passkeys.title')} />
          <Stack.Screen
            name="DeleteAccount"
            component={DeleteAccountScreen}
            options={buildOptions('accountDeletion.title')}
          />
        </>
      )}
    </Stack.Navigator>
  )
}

export default StackNavigator
