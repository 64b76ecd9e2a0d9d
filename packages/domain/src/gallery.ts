import { z } from 'zod'
import type { ItemList } from './api'
import type { CarBase } from './car'
import { TRANSMISSIONS, yearSchema } from './catalogue'
import { priceSchema } from './listing'
import type { Photo } from './photo'

export const GALLERY_PAGE_SIZE = 20

export interface GalleryCar extends CarBase {
  coverPhoto: Photo | null
  listing: { priceGbp: number } | null
}

export interface GalleryPage extends ItemList<GalleryCar> {
  nextCursor: string | null
}

export const galleryFiltersSchema = z
  .object({
    modelId: z.uuid('Choose a model from the list.'),
    year: yearSchema,
    forSale: z.stringbool(),
    transmission: z.enum(TRANSMISSIONS, 'Choose Manual or Automatic.'),
    maxPriceGbp: priceSchema,
  })
  .partial()
export type GalleryFilters = z.output<typeof galleryFiltersSchema>
