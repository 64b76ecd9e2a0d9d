import { zodResolver } from '@hookform/resolvers/zod'
import {
  type CarInput,
  carInputSchema,
  formatNumber,
  type Model,
  type ModelColour,
  type OwnCar,
} from '@teledial/domain'
import type { Resolver } from 'react-hook-form'
import type { z } from 'zod'
import { formatColourLabel } from './modelFormat'
import { selectYearSchema } from './yearSchema'

/** The colour is held as text; `createCarResolver` turns text that names a catalogue colour into its `colourId`. */
export type CarFormValues = z.input<typeof carInputSchema>

const findColourByText = (model: Model | undefined, colourText: string | null): ModelColour | undefined => {
  const matches = model?.colours.filter((colour) =>
    [colour.name, formatColourLabel(colour)].some((name) => name.toLowerCase() === colourText?.toLowerCase()),
  )
  return matches?.length === 1 ? matches[0] : undefined
}

/** Builds the form values for `car`, or those of a new car. */
export const buildCarFormValues = (car: OwnCar | undefined, models: Model[]): CarFormValues => {
  const colour = models.flatMap((model) => model.colours).find(({ id }) => id === car?.colourId)
  const mileage = car?.mileage ?? null
  return {
    modelId: car?.modelId ?? '',
    year: car ? String(car.year) : '',
    transmission: car?.transmission ?? null,
    chassisNo: car?.chassisNo ?? '',
    colourText: colour ? formatColourLabel(colour) : (car?.colourText ?? ''),
    mileage: mileage === null ? '' : formatNumber(mileage),
    notes: car?.notes ?? '',
    isPublic: car?.isPublic ?? true,
    // The editor sends its photo drafts instead; this value gives the server's photo messages a field.
    photoStorageKeys: [],
  }
}

/** Creates the resolver that checks the year, and looks the colour up, in the chosen model. */
export const createCarResolver =
  (models: Model[]): Resolver<CarFormValues, unknown, CarInput> =>
  (values, context, options) => {
    const model = models.find(({ id }) => id === values.modelId)
    const schema = carInputSchema.safeExtend({ year: selectYearSchema(model) }).transform((input): CarInput => {
      const colour = findColourByText(model, input.colourText)
      return colour ? { ...input, colourId: colour.id, colourText: null } : input
    })
    return zodResolver(schema)(values, context, options)
  }
