import type { WorkType } from '@teledial/domain'
import { translateText } from '../lang/i18n'

/** Formats a record's work types as "Timing belt, Water pump". */
export const formatWorkTypes = (workTypes: WorkType[]): string =>
  workTypes.map((workType) => translateText(`workType.${workType}`)).join(', ')
