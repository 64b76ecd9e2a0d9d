import { zodResolver } from '@hookform/resolvers/zod'
import {
  formatContact,
  formatNumber,
  isListingOpen,
  type Listing,
  LISTING_LIFETIME_DAYS,
  type ListingInput,
  listingInputSchema,
  type OwnCar,
} from '@teledial/domain'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useFormSubmission } from '../../hooks/useFormSubmission'
import { translateText } from '../../lang/i18n'
import * as ListingService from '../../services/ListingService'
import { getErrorMessage, isRetryableError } from '../../utils/errors'
import { showToast } from '../../utils/toasts'
import Caption from '../common/Caption'
import Notice from '../common/Notice'
import SubmitButton from '../forms/SubmitButton'
import ListingFields, { type ListingFormValues } from './ListingFields'
import ListingSummary from './ListingSummary'

interface ListingFormProps {
  car: OwnCar
}

/** A new listing starts from the previous one's price and text, but never from its contact. */
const buildFormValues = (latestListing: Listing | null, openListing: Listing | null): ListingFormValues => ({
  priceGbp: latestListing ? formatNumber(latestListing.priceGbp) : '',
  locationArea: latestListing?.locationArea ?? '',
  description: latestListing?.description ?? '',
  contactMethod: openListing?.contactMethod ?? 'email',
  contactValue: openListing ? formatContact(openListing) : '',
})

/** Creates, edits and publishes the one open listing of a car. */
const ListingForm = ({ car }: ListingFormProps): ReactElement => {
  const openListing = car.listing && isListingOpen(car.listing) ? car.listing : null
  const isActive = openListing?.status === 'active'
  const form = useForm<ListingFormValues, unknown, ListingInput>({
    resolver: zodResolver(listingInputSchema),
    defaultValues: buildFormValues(car.listing, openListing),
  })
  const closeScreen = useDiscardGuard(form.formState.isDirty)

  const saveListing = async (input: ListingInput): Promise<Listing> => {
    const listing = await ListingService.saveListing(car.id, input)
    // The values are saved even if publishing is then refused, so leaving must not ask to discard them.
    form.reset(form.getValues())
    return listing
  }

  const saving = useFormSubmission(form, async (input) => {
    await saveListing(input)
    showToast(translateText(isActive ? 'listing.updated' : 'listing.draftSaved'))
    closeScreen()
  })
  const publishing = useFormSubmission(form, async (input) => {
    const { id, status } = await saveListing(input)
    // On a retry, the first attempt may have published the listing before its response was lost.
    if (status === 'draft') {
      await ListingService.applyListingAction(id, 'publish')
    }
    showToast(translateText('listing.published'))
    closeScreen()
  })
  // Publish is refused when another phone has listed the car, and that listing then replaces the button.
  const publishRefusal = isRetryableError(publishing.error) ? null : publishing.error

  return (
    <>
      <ListingSummary car={car} openListing={openListing} onClosed={closeScreen} />
      <ListingFields control={form.control} />
      {isActive && publishRefusal && <Notice isError message={getErrorMessage(publishRefusal)} />}
      {isActive ? (
        <SubmitButton label={translateText('listing.saveChanges')} submission={saving} />
      ) : (
        <>
          <SubmitButton
            label={translateText('listing.publish')}
            submission={publishing}
            isDisabled={saving.isSubmitting}
          />
          <SubmitButton
            variant="outlined"
            label={translateText('listing.saveDraft')}
            submission={saving}
            isDisabled={publishing.isSubmitting}
          />
          <Caption>{translateText('listing.publishHint', { days: LISTING_LIFETIME_DAYS })}</Caption>
        </>
      )}
    </>
  )
}

export default ListingForm
