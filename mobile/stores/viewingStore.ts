import type { CheckResult, ViewedCar } from '@teledial/domain'
import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import { buildPersistOptions } from './persistence'

export interface CheckEntry {
  result: CheckResult
  note: string
}

export interface ViewingDetails extends ViewedCar {
  modelName: string
  /** The buyer's own name for the viewing. */
  label: string
}

export interface Viewing extends ViewingDetails {
  id: string
  createdAt: string
  /** The buyer's entries by checklist item id. */
  entries: Record<string, CheckEntry>
}

interface ViewingState {
  /** Newest first. */
  viewings: Viewing[]
}

const EMPTY_ENTRY: CheckEntry = { result: 'notChecked', note: '' }

export const useViewingStore = create<ViewingState>()(
  persist((): ViewingState => ({ viewings: [] }), buildPersistOptions('viewings')),
)

const updateViewing = (viewingId: string, buildChanges: (viewing: Viewing) => Partial<Viewing>): void => {
  useViewingStore.setState(({ viewings }) => ({
    viewings: viewings.map((viewing) =>
      viewing.id === viewingId ? { ...viewing, ...buildChanges(viewing) } : viewing,
    ),
  }))
}

/** Returns the viewing `viewingId`, if it exists. */
export const useViewing = (viewingId: string | undefined): Viewing | undefined =>
  useViewingStore(({ viewings }) => viewings.find(({ id }) => id === viewingId))

/** Returns the entry for a checklist item; an item without one is not checked. */
export const getCheckEntry = (viewing: Viewing, itemId: string): CheckEntry => viewing.entries[itemId] ?? EMPTY_ENTRY

/** Adds a viewing with no entries and returns its id. */
export const createViewing = (details: ViewingDetails): string => {
  const viewing = { ...details, id: randomUUID(), createdAt: new Date().toISOString(), entries: {} }
  useViewingStore.setState(({ viewings }) => ({ viewings: [viewing, ...viewings] }))
  return viewing.id
}

/** Changes the viewed car or the label, keeping every entry. */
export const updateViewingDetails = (viewingId: string, details: ViewingDetails): void =>
  updateViewing(viewingId, () => details)

/** Changes the result or note of one checklist item. */
export const updateCheckEntry = (viewingId: string, itemId: string, changes: Partial<CheckEntry>): void =>
  updateViewing(viewingId, (viewing) => ({
    entries: { ...viewing.entries, [itemId]: { ...getCheckEntry(viewing, itemId), ...changes } },
  }))

/** Deletes a viewing from the device. */
export const deleteViewing = (viewingId: string): void => {
  useViewingStore.setState(({ viewings }) => ({ viewings: viewings.filter(({ id }) => id !== viewingId) }))
}
