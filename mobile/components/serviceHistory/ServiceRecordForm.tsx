import { zodResolver } from '@hookform/resolvers/zod'
import {
  formatNumber,
  getUkDate,
  MAX_RECEIPT_PHOTOS,
  type ServiceRecord,
  serviceRecordFormSchema,
} from '@teledial/domain'
import { randomUUID } from 'expo-crypto'
import { type ReactElement, useState } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import type { z } from 'zod'
import { useConfirmedAction } from '../../hooks/useConfirmedAction'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useFormSubmission } from '../../hooks/useFormSubmission'
import { usePhotoDrafts } from '../../hooks/usePhotoDrafts'
import { translateText } from '../../lang/i18n'
import * as ServiceRecordService from '../../services/ServiceRecordService'
import { showToast } from '../../utils/toasts'
import ActionButton from '../common/ActionButton'
import SubmitButton from '../forms/SubmitButton'
import TextField from '../forms/TextField'
import PhotoField from '../photos/PhotoField'
import ServiceDateField from './ServiceDateField'
import WorkTypesField from './WorkTypesField'

interface ServiceRecordFormProps {
  carId: string
  /** Undefined for a new record. */
  record: ServiceRecord | undefined
}

const buildFormValues = ({
  serviceDate = getUkDate(),
  workTypes = [],
  mileage = null,
  garageName = null,
  costPence = null,
  notes = '',
}: Partial<ServiceRecord> = {}): z.input<typeof serviceRecordFormSchema> => ({
  serviceDate,
  workTypes,
  mileage: mileage === null ? '' : formatNumber(mileage),
  garageName: garageName ?? '',
  costPence: costPence === null ? '' : (costPence / 100).toFixed(2),
  notes,
  receiptStorageKeys: [],
})

/** The fields and buttons of the service record editor. */
const ServiceRecordForm = ({ carId, record }: ServiceRecordFormProps): ReactElement => {
  const [recordId] = useState(() => record?.id ?? randomUUID())
  const form = useForm({ resolver: zodResolver(serviceRecordFormSchema), defaultValues: buildFormValues(record) })
  const { control, formState } = form
  const receipts = usePhotoDrafts(MAX_RECEIPT_PHOTOS, record?.receipts)
  const closeScreen = useDiscardGuard(formState.isDirty || receipts.isDirty)

  const submission = useFormSubmission(form, async (input) => {
    const receiptStorageKeys = await receipts.completeUploads()
    await ServiceRecordService.saveRecord(carId, recordId, { ...input, receiptStorageKeys })
    showToast(translateText('recordEditor.saved'))
    closeScreen()
  })
  const deleteAction = useConfirmedAction('deleteRecord', () =>
    ServiceRecordService.deleteRecord(carId, recordId).then(closeScreen),
  )

  return (
    <FormProvider {...form}>
      <ServiceDateField />
      <WorkTypesField />
      <TextField
        control={control}
        name="mileage"
        label={translateText('carEditor.mileage')}
        hint={translateText('recordEditor.mileageHint')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="garageName"
        label={translateText('recordEditor.garage')}
        autoCapitalize="words"
      />
      <TextField control={control} name="costPence" label={translateText('recordEditor.cost')} inputMode="decimal" />
      <TextField control={control} name="notes" label={translateText('recordEditor.notes')} multiline />
      <PhotoField
        label={translateText('recordEditor.receipts')}
        hint={translateText('recordEditor.receiptsHint', { limit: MAX_RECEIPT_PHOTOS })}
        errorMessage={formState.errors.receiptStorageKeys?.message}
        photos={receipts}
      />
      <SubmitButton
        label={translateText('common.save')}
        submission={submission}
        isDisabled={receipts.isPicking}
        isAfterLongForm
      />
      {record && (
        <ActionButton
          variant="destructive"
          label={translateText('recordEditor.delete')}
          requiresNetwork
          {...deleteAction}
        />
      )}
    </FormProvider>
  )
}

export default ServiceRecordForm
