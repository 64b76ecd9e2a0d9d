import { formatUkDate, type Passkey } from '@teledial/domain'
import type { ReactElement } from 'react'
import { useConfirmedAction } from '../../hooks/useConfirmedAction'
import { translateText } from '../../lang/i18n'
import * as PasskeyService from '../../services/PasskeyService'
import ActionButton from '../common/ActionButton'
import ListRow from '../common/ListRow'
import RowGroup from '../common/RowGroup'

interface PasskeyRowProps {
  passkey: Passkey
}

/** One passkey and the button that removes it. */
const PasskeyRow = ({ passkey: { id, createdAt, lastUsedAt } }: PasskeyRowProps): ReactElement => {
  const removeAction = useConfirmedAction('removePasskey', () => PasskeyService.removePasskey(id))
  return (
    <RowGroup>
      <ListRow
        title={translateText('passkeys.addedOn', { date: formatUkDate(createdAt) })}
        subtitle={
          lastUsedAt
            ? translateText('passkeys.lastUsed', { date: formatUkDate(lastUsedAt) })
            : translateText('passkeys.neverUsed')
        }
        accessory={
          <ActionButton variant="text" label={translateText('passkeys.remove')} requiresNetwork {...removeAction} />
        }
      />
    </RowGroup>
  )
}

export default PasskeyRow
