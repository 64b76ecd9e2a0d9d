import { CONTACT_METHODS, type ListingInput, type listingInputSchema } from '@teledial/domain'
import type { ReactElement } from 'react'
import { type Control, useWatch } from 'react-hook-form'
import type { z } from 'zod'
import { translateText } from '../../lang/i18n'
import SegmentedField from '../forms/SegmentedField'
import TextField from '../forms/TextField'

export type ListingFormValues = z.input<typeof listingInputSchema>

interface ListingFieldsProps {
  control: Control<ListingFormValues, unknown, ListingInput>
}

const CONTACT_SEGMENTS = CONTACT_METHODS.map((value) => ({ value, label: translateText(`contactMethod.${value}`) }))

/** The fields of the listing editor. */
const ListingFields = ({ control }: ListingFieldsProps): ReactElement => {
  const contactMethod = useWatch({ control, name: 'contactMethod' })
  const contactType = contactMethod === 'email' ? 'email' : 'tel'

  return (
    <>
      <TextField control={control} name="priceGbp" label={translateText('listing.price')} inputMode="numeric" />
      <TextField
        control={control}
        name="locationArea"
        label={translateText('listing.locationArea')}
        hint={translateText('listing.locationAreaHint')}
        autoCapitalize="words"
      />
      <SegmentedField
        control={control}
        name="contactMethod"
        label={translateText('listing.contactMethod')}
        segments={CONTACT_SEGMENTS}
      />
      <TextField
        control={control}
        name="contactValue"
        label={translateText(`contactValue.${contactMethod}`)}
        hint={translateText('listing.contactHint')}
        inputMode={contactType}
        autoComplete={contactType}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="description"
        label={translateText('listing.description')}
        hint={translateText('listing.descriptionHint')}
        multiline
      />
    </>
  )
}

export default ListingFields
