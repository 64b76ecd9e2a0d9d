import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import PasskeyRow from '../components/account/PasskeyRow'
import ActionButton from '../components/common/ActionButton'
import EmptyState from '../components/common/EmptyState'
import Notice from '../components/common/Notice'
import ListScreen from '../components/layout/ListScreen'
import { useGateways } from '../context/GatewayContext'
import { useSingleMutation } from '../hooks/useSingleMutation'
import { translateText } from '../lang/i18n'
import * as PasskeyService from '../services/PasskeyService'
import { showToast } from '../utils/toasts'

/** Lists, adds and removes the member's passkeys. */
const PasskeysScreen = (): ReactElement => {
  const { passkeys } = useGateways()
  const query = useQuery(PasskeyService.passkeysQuery)
  const { isPending, runMutation } = useSingleMutation({
    mutationFn: () => PasskeyService.addPasskey(passkeys),
    onSuccess: (wasAdded) => wasAdded && showToast(translateText('passkeys.added')),
  })

  return (
    <ListScreen
      query={query}
      data={query.data}
      hasAdvert={false}
      renderItem={({ item }) => <PasskeyRow passkey={item} />}
      ListFooterComponent={
        passkeys.isSupported() ? (
          <ActionButton
            icon="plus"
            label={translateText('passkeys.add')}
            isBusy={isPending}
            requiresNetwork
            onPress={runMutation}
          />
        ) : (
          <Notice message={translateText('passkeys.unsupported')} />
        )
      }
      emptyState={
        <EmptyState
          icon="key-outline"
          title={translateText('passkeys.empty')}
          message={translateText('passkeys.emptyHint')}
        />
      }
    />
  )
}

export default PasskeysScreen
