import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { Photo, Transmission } from '@teledial/domain'

export type TabParamList = {
  Models: undefined
  Gallery: undefined
  Articles: undefined
  Events: undefined
  Me: undefined
}

/** Initial values for the viewing editor. With `viewingId` it edits that viewing instead of creating one. */
export interface ViewingEditorParams {
  viewingId?: string
  modelId?: string
  year?: number
  transmission?: Transmission | null
  label?: string
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>
  ModelDetail: { modelId: string }
  ChassisDecoder: undefined
  CarDetail: { carId: string }
  PhotoViewer: { photos: Photo[]; initialIndex: number }
  ArticleReader: { articleId: string }
  EventDetail: { eventId: string }
  Viewings: undefined
  ViewingEditor: ViewingEditorParams
  ViewingChecklist: { viewingId: string }
  About: undefined
  SignIn: undefined
  Onboarding: undefined
  ProfileEditor: undefined
  CarEditor: { carId?: string }
  ListingEditor: { carId: string }
  ServiceHistory: { carId: string }
  ServiceRecordEditor: { carId: string; recordId?: string }
  ReportCar: { carId: string }
  BlockedMembers: undefined
  Passkeys: undefined
  DeleteAccount: undefined
}

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>
