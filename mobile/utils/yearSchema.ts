import { createModelYearSchema, type Model, yearSchema } from '@teledial/domain'

/** Returns the schema for a form's year: the model's own years once a model is chosen. */
export const selectYearSchema = (model: Model | undefined): typeof yearSchema =>
  model ? createModelYearSchema(model) : yearSchema
