import type { Transmission, YearRange } from '../catalogue'

export const CHECK_RESULTS = ['pass', 'concern', 'notChecked'] as const
export type CheckResult = (typeof CHECK_RESULTS)[number]

export interface ViewedCar {
  modelSlug: string
  year: number
  transmission: Transmission | null
}

interface ChecklistItem {
  /** Phones store answers under this id, so it must never change or be reused. */
  id: string
  /** What to check, phrased so that "Pass" is the good answer. */
  title: string
  reason: string
}

export interface ChecklistSection {
  title: string
  items: ChecklistItem[]
}

/** A car must meet every condition that is present. */
export interface ChecklistConditions extends Partial<YearRange> {
  modelSlugs?: string[]
  transmission?: Transmission
}

export interface ChecklistSectionDefinition {
  title: string
  items: (ChecklistItem & { conditions?: ChecklistConditions })[]
}
