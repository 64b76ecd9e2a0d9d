import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useGateways } from '../../context/GatewayContext'
import { useConfirmedAction } from '../../hooks/useConfirmedAction'
import { useModels } from '../../hooks/useModels'
import { useSingleMutation } from '../../hooks/useSingleMutation'
import { translateText } from '../../lang/i18n'
import { deleteViewing, type Viewing } from '../../stores/viewingStore'
import { formatViewingReport } from '../../utils/viewingFormat'
import ActionButton from '../common/ActionButton'
import ButtonBar from '../common/ButtonBar'
import Card from '../common/Card'

interface ViewingActionsProps {
  viewing: Viewing
}

/** Share, Edit and Delete for a viewing. */
const ViewingActions = ({ viewing }: ViewingActionsProps): ReactElement => {
  const { id: viewingId, year, transmission, label } = viewing
  const navigation = useNavigation()
  const { sharing } = useGateways()
  const modelId = useModels()?.find(({ slug }) => slug === viewing.modelSlug)?.id

  const sharingMutation = useSingleMutation({ mutationFn: () => sharing.shareText(formatViewingReport(viewing)) })
  const deleteAction = useConfirmedAction('deleteViewing', async () => {
    navigation.goBack()
    deleteViewing(viewingId)
  })

  return (
    <Card isPadded={false}>
      <ButtonBar>
        <ActionButton
          variant="text"
          icon="share-variant-outline"
          label={translateText('common.share')}
          onPress={sharingMutation.runMutation}
        />
        <ActionButton
          variant="text"
          icon="pencil-outline"
          label={translateText('common.edit')}
          onPress={() => navigation.navigate('ViewingEditor', { viewingId, modelId, year, transmission, label })}
        />
        <ActionButton
          variant="text"
          icon="trash-can-outline"
          label={translateText('common.delete')}
          {...deleteAction}
        />
      </ButtonBar>
    </Card>
  )
}

export default ViewingActions
