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

/** Finds the only colour with the name `colourText`, or else the colour with that label. */
const findColourByText = (colours: ModelColour[], colourText: string | null): ModelColour | undefined => {
  const isColourText = (text: string): boolean => text.toLowerCase() === colourText?.toLowerCase()
  const namedColours = colours.filter(({ name }) => isColourText(name))
  return namedColours.length === 1 ? namedColours[0] : colours.find((colour) => isColourText(formatColourLabel(colour)))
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
      const colour = findColourByText(model?.colours ?? [], input.colourText)
      return colour ? { ...input, colourId: colour.id, colourText: null } : input
    })
    return zodResolver(schema)(values, context, options)
  }
