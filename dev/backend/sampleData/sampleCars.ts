import { randomUUID } from 'node:crypto'
import type { AppContext } from '@teledial/backend/src/context'
import * as garageService from '@teledial/backend/src/services/garageService'
import * as listingService from '@teledial/backend/src/services/listingService'
import * as uploadService from '@teledial/backend/src/services/uploadService'
import { type Contact, listYears, type Model, type OwnCar } from '@teledial/domain'
import { renderSamplePhoto, SCENES } from './samplePhotos'

const LOCATION_AREAS = ['Harrogate', 'Surrey', 'Perthshire', 'Monmouthshire', 'Norfolk']

// Ofcom reserves 07700 900xxx for fiction.
const CONTACTS: Contact[] = [
  { contactMethod: 'email', contactValue: 'seller@teledial.example' },
  { contactMethod: 'phone', contactValue: '+447700900123' },
  { contactMethod: 'message', contactValue: '+447700900456' },
  { contactMethod: 'phone', contactValue: '+447700900789' },
]

/** Picks an item by `index`, wrapping around the end of the list. */
const pickItem = <Item>(items: Item[], index: number): Item => items[index % items.length] as Item

/** Creates a public car whose year, gearbox, colour and photos vary with `sampleIndex`. */
export const createSampleCar = async (
  context: AppContext,
  ownerId: string,
  model: Model,
  sampleIndex: number,
): Promise<OwnCar> => {
  const record = pickItem(model.performanceRecords, sampleIndex)
  const colour = pickItem(model.colours, sampleIndex * 7)
  const sceneIndexes = sampleIndex % 3 === 0 ? [sampleIndex, sampleIndex + 1] : [sampleIndex]
  const photos = await Promise.all(
    sceneIndexes.map(async (sceneIndex) => {
      const content = await renderSamplePhoto(model.heroImageKey, colour.hex, pickItem(SCENES, sceneIndex))
      return uploadService.createUpload(context, ownerId, content)
    }),
  )

  return garageService.saveOwnCar(context, ownerId, randomUUID(), {
    modelId: model.id,
    year: pickItem(listYears(record), sampleIndex),
    transmission: record.transmission,
    chassisNo: null,
    colourId: colour.id,
    colourText: null,
    mileage: 48_000 + ((sampleIndex * 17_300) % 90_000),
    notes: 'A sample car for development. Its pictures are drawings.',
    isPublic: true,
    photoStorageKeys: photos.map(({ storageKey }) => storageKey),
  })
}

/** Puts a sample car up for sale. */
export const publishSampleListing = async (
  context: AppContext,
  ownerId: string,
  car: OwnCar,
  sampleIndex: number,
): Promise<void> => {
  const listing = await listingService.createListing(context, ownerId, car.id, {
    ...pickItem(CONTACTS, sampleIndex),
    priceGbp: 12_000 + (car.year - 1978) * 1750 + sampleIndex * 50,
    locationArea: pickItem(LOCATION_AREAS, sampleIndex),
    description: 'A sample listing. The car, the price and the contact are not real.',
  })
  await listingService.publishListing(context, ownerId, listing.id)
}
