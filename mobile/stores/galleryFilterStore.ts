import type { GalleryFilters } from '@teledial/domain'
import { create } from 'zustand'

export const useGalleryFilterStore = create<GalleryFilters>(() => ({}))

/** Changes the filters named in `changes`; an undefined value clears its filter. */
export const updateGalleryFilters = (changes: GalleryFilters): void => useGalleryFilterStore.setState(changes)

/** Replaces every filter. */
export const replaceGalleryFilters = (filters: GalleryFilters): void => useGalleryFilterStore.setState(filters, true)

/** Returns whether any filter is set. */
export const hasGalleryFilters = (filters: GalleryFilters): boolean => Object.values(filters).some(Boolean)
