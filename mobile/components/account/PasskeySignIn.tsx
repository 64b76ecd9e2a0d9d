import type { ReactElement } from 'react'
import { useGateways } from '../../context/GatewayContext'
import { useSingleMutation } from '../../hooks/useSingleMutation'
import { translateText } from '../../lang/i18n'
import * as PasskeyService from '../../services/PasskeyService'
import { getErrorMessage, ignoreError } from '../../utils/errors'
import ActionButton from '../common/ActionButton'
import Notice from '../common/Notice'

/** Signs in with a passkey, on devices that support them. A failure stays on screen beside the e-mail form. */
const PasskeySignIn = (): ReactElement | null => {
  const { passkeys } = useGateways()
  const { error, isPending, runMutation } = useSingleMutation({
    mutationFn: () => PasskeyService.signInWithPasskey(passkeys),
    onError: ignoreError,
  })
  if (!passkeys.isSupported()) {
    return null
  }

  return (
    <>
      <ActionButton
        variant="outlined"
        icon="key-outline"
        label={translateText('passkeys.signIn')}
        isBusy={isPending}
        onPress={runMutation}
      />
      {error && <Notice isError message={getErrorMessage(error)} />}
    </>
  )
}

export default PasskeySignIn
