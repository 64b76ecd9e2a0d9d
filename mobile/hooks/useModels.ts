import { useQuery } from '@tanstack/react-query'
import type { Model } from '@teledial/domain'
import * as CatalogueService from '../services/CatalogueService'

/** Returns the catalogue for a component that can render without it. */
export const useModels = (): Model[] | undefined => useQuery(CatalogueService.modelsQuery).data
