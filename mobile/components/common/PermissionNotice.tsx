import type { ReactElement } from 'react'
import { Linking } from 'react-native'
import { translateText } from '../../lang/i18n'
import Notice from './Notice'

interface PermissionNoticeProps {
  message: string
}

/** Explains a denied permission and links to the app's page in Settings. */
const PermissionNotice = ({ message }: PermissionNoticeProps): ReactElement => (
  <Notice
    message={message}
    action={{ label: translateText('common.openSettings'), onPress: () => Linking.openSettings() }}
  />
)

export default PermissionNotice
