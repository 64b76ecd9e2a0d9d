import { z } from 'zod'
import { carInputSchema } from './car'
import { createTextSchema } from './textFields'

const { modelId, year, transmission } = carInputSchema.shape

/** The car that a buyer is going to see, and the buyer's own name for the viewing. */
export const viewingInputSchema = z.object({ modelId, year, transmission, label: createTextSchema({ maxLength: 60 }) })
