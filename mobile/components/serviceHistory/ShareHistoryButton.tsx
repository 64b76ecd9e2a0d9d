import type { ServiceRecord } from '@teledial/domain'
import { type ReactElement, useState } from 'react'
import { useGateways } from '../../context/GatewayContext'
import { useSingleMutation } from '../../hooks/useSingleMutation'
import { translateText } from '../../lang/i18n'
import type { CarDescription } from '../../utils/carFormat'
import { buildServiceHistoryHtml } from '../../utils/serviceHistoryHtml'
import ActionButton from '../common/ActionButton'
import AppDialog from '../common/AppDialog'
import AppText from '../common/AppText'
import Card from '../common/Card'
import SwitchRow from '../common/SwitchRow'

const PDF_FILE_NAME = 'service-history.pdf'

interface ShareHistoryButtonProps {
  description: CarDescription
  records: ServiceRecord[]
}

/** Shares a service history as a PDF. Costs are left out unless the owner includes them each time. */
const ShareHistoryButton = ({ description, records }: ShareHistoryButtonProps): ReactElement => {
  const { sharing } = useGateways()
  const [isOpen, setIsOpen] = useState(false)
  const [includesCosts, setIncludesCosts] = useState(false)

  const closeDialog = (): void => {
    setIsOpen(false)
    setIncludesCosts(false)
  }
  const { isPending, runMutation } = useSingleMutation({
    mutationFn: () => sharing.sharePdf(PDF_FILE_NAME, buildServiceHistoryHtml(description, records, { includesCosts })),
    onSuccess: closeDialog,
  })

  return (
    <>
      <ActionButton
        variant="outlined"
        icon="share-variant-outline"
        label={translateText('history.share')}
        canGrow
        onPress={() => setIsOpen(true)}
      />
      <AppDialog isOpen={isOpen} title={translateText('history.shareTitle')} onClose={closeDialog}>
        <AppText>{translateText('history.shareExplanation')}</AppText>
        <Card isPadded={false}>
          <SwitchRow label={translateText('history.includeCosts')} isOn={includesCosts} onChange={setIncludesCosts} />
        </Card>
        <ActionButton label={translateText('common.share')} isBusy={isPending} onPress={runMutation} />
        <ActionButton variant="text" label={translateText('common.cancel')} onPress={closeDialog} />
      </AppDialog>
    </>
  )
}

export default ShareHistoryButton
