import catalogueModels from '../../../backend/data/catalogue/models.json'
import { KNOWN_MODELS } from '../src/knownModels'

describe('KNOWN_MODELS', () => {
  it('has the slugs and model years of the seeded catalogue', () => {
    expect(KNOWN_MODELS).toMatchObject(
      catalogueModels.map(({ slug, yearFrom, yearTo }) => ({ slug, yearFrom, yearTo })),
    )
  })

  it('marks as manual only the models that the catalogue lists with no automatic', () => {
    const expectedFlags = catalogueModels.map((model) =>
      model.transmissionOptions.every((option) => option.includes('manual')),
    )

    expect(KNOWN_MODELS.map(({ isManualOnly = false }) => isManualOnly)).toEqual(expectedFlags)
  })
})
