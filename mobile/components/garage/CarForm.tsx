import { useNavigation } from '@react-navigation/native'
import { MAX_CAR_PHOTOS, type Model, type OwnCar } from '@teledial/domain'
import { randomUUID } from 'expo-crypto'
import { type ReactElement, useState } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useConfirmedAction } from '../../hooks/useConfirmedAction'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useFormSubmission } from '../../hooks/useFormSubmission'
import { usePhotoDrafts } from '../../hooks/usePhotoDrafts'
import { translateText } from '../../lang/i18n'
import * as GarageService from '../../services/GarageService'
import { buildCarFormValues, createCarResolver } from '../../utils/carForm'
import { showToast } from '../../utils/toasts'
import ModelFields from '../catalogue/ModelFields'
import ActionButton from '../common/ActionButton'
import SubmitButton from '../forms/SubmitButton'
import SwitchField from '../forms/SwitchField'
import TextField from '../forms/TextField'
import PhotoField from '../photos/PhotoField'
import ChassisYearWarning from './ChassisYearWarning'
import ColourField from './ColourField'

interface CarFormProps {
  /** Undefined for a new car. */
  car: OwnCar | undefined
  models: Model[]
}

/** The fields and buttons of the car editor. */
const CarForm = ({ car, models }: CarFormProps): ReactElement => {
  const navigation = useNavigation()
  // A new car keeps one id across retries, so that a lost response cannot duplicate it.
  const [carId] = useState(() => car?.id ?? randomUUID())
  const form = useForm({ resolver: createCarResolver(models), defaultValues: buildCarFormValues(car, models) })
  const { control, formState } = form
  const photos = usePhotoDrafts(MAX_CAR_PHOTOS, car?.photos)
  const closeScreen = useDiscardGuard(formState.isDirty || photos.isDirty)

  const submission = useFormSubmission(form, async (input) => {
    await GarageService.saveOwnCar(carId, { ...input, photoStorageKeys: await photos.completeUploads() })
    showToast(translateText('carEditor.saved'))
    closeScreen()
  })
  const deleteAction = useConfirmedAction('deleteCar', async () => {
    await GarageService.deleteOwnCar(carId)
    closeScreen()
    // The previous screen may be the deleted car's detail or listing.
    navigation.navigate('Tabs', { screen: 'Me' }, { pop: true })
  })

  return (
    <FormProvider {...form}>
      <ModelFields models={models} />
      <ColourField models={models} />
      <TextField control={control} name="mileage" label={translateText('carEditor.mileage')} inputMode="numeric" />
      <TextField
        control={control}
        name="chassisNo"
        label={translateText('carEditor.chassisNo')}
        hint={translateText('carEditor.chassisNoHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChassisYearWarning />
      <PhotoField
        label={translateText('carEditor.photos')}
        hint={translateText('carEditor.photosHint', { limit: MAX_CAR_PHOTOS })}
        errorMessage={formState.errors.photoStorageKeys?.message}
        photos={photos}

        hasCover
      />
      <TextField control={control} name="notes" label={translateText('carEditor.notes')} multiline />
      <SwitchField
        control={control}
        name="isPublic"
        label={translateText('carEditor.isPublic')}
        hint={translateText('carEditor.isPublicHint')}
      />
      <SubmitButton
        label={translateText('common.save')}
        submission={submission}
        isDisabled={photos.isPicking}
        isAfterLongForm
      />
      {car && (
        <ActionButton
          variant="destructive"
          label={translateText('carEditor.delete')}
          requiresNetwork
          {...deleteAction}
        />
      )}
    </FormProvider>
  )
}

export default CarForm
