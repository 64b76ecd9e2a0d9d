import { useNavigation } from '@react-navigation/native'
import { isListingOpen, type Listing } from '@teledial/domain'
import type { ReactElement } from 'react'
import { type TextKey, translateText } from '../../lang/i18n'
import ActionButton, { type ActionButtonProps } from '../common/ActionButton'
import ButtonBar from '../common/ButtonBar'

interface OwnerActionsProps {
  carId: string
  carTitle: string
  listing: Listing | null
}

/** The buttons that open a car's editor, service history and listing. */
const OwnerActions = ({ carId, carTitle, listing }: OwnerActionsProps): ReactElement => {
  const navigation = useNavigation()

  const buildButtonProps = (
    labelKey: TextKey,
    screen: 'CarEditor' | 'ServiceHistory' | 'ListingEditor',
  ): ActionButtonProps => ({
    variant: 'text',
    label: translateText(labelKey),
    accessibilityLabel: `${translateText(labelKey)}, ${carTitle}`,
    onPress: () => navigation.navigate(screen, { carId }),
  })

  return (
    <ButtonBar>
      <ActionButton icon="pencil-outline" requiresNetwork {...buildButtonProps('common.edit', 'CarEditor')} />
      <ActionButton icon="wrench-outline" {...buildButtonProps('garage.history', 'ServiceHistory')} />
      <ActionButton
        icon="tag-outline"
        requiresNetwork
        {...buildButtonProps(listing && isListingOpen(listing) ? 'listing.title' : 'garage.sell', 'ListingEditor')}
      />
    </ButtonBar>
  )
}

export default OwnerActions
