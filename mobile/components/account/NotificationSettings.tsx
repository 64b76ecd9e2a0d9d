import { useMutation } from '@tanstack/react-query'
import type { Profile } from '@teledial/domain'
import { type ReactElement, useState } from 'react'
import { useNotificationPermission } from '../../hooks/useNotificationPermission'
import { translateText } from '../../lang/i18n'
import * as ProfileService from '../../services/ProfileService'
import { useIsOffline } from '../../stores/connectionStore'
import PermissionNotice from '../common/PermissionNotice'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'
import SwitchRow from '../common/SwitchRow'

const PREFERENCES = ['notifyEvents', 'notifyListings'] as const

interface PreferenceChange {
  preference: (typeof PREFERENCES)[number]
  isOn: boolean
}

interface NotificationSettingsProps {
  profile: Profile
}

/** The two notification toggles. A toggle reverts when permission is denied or the save fails. */
const NotificationSettings = ({ profile }: NotificationSettingsProps): ReactElement => {
  const isOffline = useIsOffline()
  const { isGranted, requestPermission } = useNotificationPermission()
  const [wasDenied, setWasDenied] = useState(false)

  const { mutate, isPending, variables } = useMutation({
    mutationFn: async ({ preference, isOn }: PreferenceChange) => {
      const isDenied = isOn && !(await requestPermission())
      setWasDenied(isDenied)
      if (!isDenied) {
        await ProfileService.updateProfile({ [preference]: isOn })
      }
    },
  })
  const pendingChange = isPending ? variables : undefined
  const needsPermission = wasDenied || PREFERENCES.some((preference) => profile[preference])

  return (
    <Section title={translateText('notifications.title')}>
      <RowGroup>
        {PREFERENCES.map((preference) => (
          <SwitchRow
            key={preference}
            label={translateText(`notifications.${preference}`)}
            isOn={pendingChange?.preference === preference ? pendingChange.isOn : profile[preference]}
            isDisabled={isOffline || isPending}
            onChange={(isOn) => mutate({ preference, isOn })}
          />
        ))}
      </RowGroup>
      {needsPermission && !isGranted && <PermissionNotice message={translateText('notifications.permissionDenied')} />}
    </Section>
  )
}

export default NotificationSettings
