import { type CarBase, formatCarTitle, formatNumber, type HeroImageKey, type Model } from '@teledial/domain'
import { translateText } from '../lang/i18n'
import { joinDetails } from './textFormat'

const UNKNOWN_COLOUR_HEX = '#B4BAC0'

/** What the catalogue adds to a car's own fields for display. */
export interface CarDescription {
  title: string
  modelName: string
  colourName: string | null
  colourHex: string
  heroImageKey: HeroImageKey
  gearbox: string | null
  mileage: string | null
  /** The colour, gearbox and mileage in one line. */
  summary: string
}

/** Formats 86500 as "86,500 miles". */
export const formatMiles = (miles: number): string =>
  translateText('car.miles', { count: miles, miles: formatNumber(miles) })

/** Describes a car, with neutral values while its model is missing from the cached catalogue. */
export const describeCar = (car: CarBase, models: Model[] = []): CarDescription => {
  const model = models.find(({ id }) => id === car.modelId)
  const colour = model?.colours.find(({ id }) => id === car.colourId)
  const modelName = model?.name ?? '928'
  const colourName = colour?.name ?? car.colourText
  const gearbox = car.transmission && translateText(`gearbox.${car.transmission}`)
  const mileage = car.mileage === null ? null : formatMiles(car.mileage)
  return {
    title: formatCarTitle({ year: car.year, modelName }),
    modelName,
    colourName,
    colourHex: colour?.hex ?? UNKNOWN_COLOUR_HEX,
    heroImageKey: model?.heroImageKey ?? 'body-928',
    gearbox,
    mileage,
    summary: joinDetails(colourName, gearbox, mileage),
  }
}
