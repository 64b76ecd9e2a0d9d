import { useNavigation } from '@react-navigation/native'
import type { CarDetail } from '@teledial/domain'
import type { ReactElement } from 'react'
import { useConfirmedAction } from '../../hooks/useConfirmedAction'
import { useMemberGate } from '../../hooks/useMemberGate'
import { useProfile } from '../../hooks/useProfile'
import { translateText } from '../../lang/i18n'
import * as ModerationService from '../../services/ModerationService'
import ListRow from '../common/ListRow'
import RowGroup from '../common/RowGroup'

interface ModerationActionsProps {
  car: CarDetail
}

/** Report and Block for members, and the hide actions for editors, on someone else's car. */
const ModerationActions = ({ car }: ModerationActionsProps): ReactElement => {
  const navigation = useNavigation()
  const runAsMember = useMemberGate()
  const isEditor = useProfile()?.role === 'editor'

  const blockAction = useConfirmedAction('blockOwner', () =>
    ModerationService.blockMember(car.owner.id).then(navigation.goBack),
  )
  const hideCarAction = useConfirmedAction('hideCar', () => ModerationService.hideCar(car.id).then(navigation.goBack))
  const hideListingAction = useConfirmedAction(
    'hideListing',
    async () => car.listing && ModerationService.hideListing(car.listing.id),
  )

  return (
    <RowGroup>
      <ListRow
        icon="flag-outline"
        title={translateText('moderation.report')}
        requiresNetwork
        onPress={() => runAsMember(() => navigation.navigate('ReportCar', { carId: car.id }))}
      />
      <ListRow
        icon="account-cancel-outline"
        title={translateText('moderation.block')}
        requiresNetwork
        isBusy={blockAction.isBusy}
        onPress={() => runAsMember(blockAction.onPress)}
      />
      {isEditor && car.listing && (
        <ListRow
          icon="tag-off-outline"
          title={translateText('moderation.hideListing')}
          isDestructive
          requiresNetwork
          {...hideListingAction}
        />
      )}
      {isEditor && (
        <ListRow
          icon="eye-off-outline"
          title={translateText('moderation.hideCar')}
          subtitle={translateText('moderation.hideCarHint')}
          isDestructive
          requiresNetwork
          {...hideCarAction}
        />
      )}
    </RowGroup>
  )
}

export default ModerationActions
