import { includesYear } from '../catalogue'
import { KNOWN_MODELS } from '../knownModels'
import { ENGINE_OFF_SECTIONS } from './engineOffSections'
import { ROAD_TEST_SECTIONS } from './roadTestSections'
import type { ChecklistConditions, ChecklistSection, ViewedCar } from './types'

const SECTIONS = [...ENGINE_OFF_SECTIONS, ...ROAD_TEST_SECTIONS]

const resolveTransmission = ({ modelSlug, transmission }: ViewedCar): ViewedCar['transmission'] => {
  const model = KNOWN_MODELS.find(({ slug }) => slug === modelSlug)
  return transmission ?? (model?.isManualOnly ? 'manual' : null)
}

const meetsConditions = (
  car: ViewedCar,
  { modelSlugs, transmission, yearFrom = -Infinity, yearTo = Infinity }: ChecklistConditions = {},
): boolean =>
  includesYear({ yearFrom, yearTo }, car.year) &&
  (!modelSlugs || modelSlugs.includes(car.modelSlug)) &&
  (!transmission || car.transmission === null || car.transmission === transmission)

/** Builds the checks for `car` in viewing order; an unknown transmission keeps the checks for both kinds. */
export const buildViewingChecklist = (car: ViewedCar): ChecklistSection[] => {
  const resolvedCar = { ...car, transmission: resolveTransmission(car) }
  return SECTIONS.map((section) => ({
    title: section.title,
    items: section.items
      .filter(({ conditions }) => meetsConditions(resolvedCar, conditions))
      .map(({ id, title, reason }) => ({ id, title, reason })),
  }))
}
