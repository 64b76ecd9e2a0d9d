import { z } from 'zod'
import { createTextSchema } from './textFields'

export const MAX_REPORT_REASON_LENGTH = 500

export const reportSchema = z.object({
  reason: createTextSchema({
    minLength: 1,
    maxLength: MAX_REPORT_REASON_LENGTH,
    isMultiline: true,
    requiredMessage: 'Tell the editors what is wrong.',
  }),
})
export type ReportInput = z.output<typeof reportSchema>
