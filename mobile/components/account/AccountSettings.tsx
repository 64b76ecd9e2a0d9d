import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useGateways } from '../../context/GatewayContext'
import { useSingleMutation } from '../../hooks/useSingleMutation'
import { translateText } from '../../lang/i18n'
import * as AuthService from '../../services/AuthService'
import * as ProfileService from '../../services/ProfileService'
import ListRow from '../common/ListRow'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'

const EXPORT_FILE_NAME = 'teledial-data.json'

/** The account section of Me. */
const AccountSettings = (): ReactElement => {
  const navigation = useNavigation()
  const { sharing } = useGateways()
  const dataExport = useSingleMutation({
    mutationFn: async () => sharing.shareJson(EXPORT_FILE_NAME, await ProfileService.fetchDataExport()),
  })

  return (
    <Section title={translateText('me.account')}>
      <RowGroup>
        <ListRow
          icon="key-outline"
          title={translateText('passkeys.title')}
          onPress={() => navigation.navigate('Passkeys')}
        />
        <ListRow
          icon="account-cancel-outline"
          title={translateText('moderation.blockedMembers')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        <ListRow
          icon="download-outline"
          title={translateText('me.downloadData')}
          requiresNetwork
          isBusy={dataExport.isPending}
          onPress={dataExport.runMutation}
        />
        <ListRow icon="logout" title={translateText('me.signOut')} onPress={AuthService.endSession} />
        <ListRow
          icon="trash-can-outline"
          title={translateText('accountDeletion.title')}
          isDestructive
          requiresNetwork
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  )
}

export default AccountSettings
