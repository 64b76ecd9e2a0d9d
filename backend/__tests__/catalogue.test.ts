import { api } from './support/testServer'

describe('GET /api/models', () => {
  it('lists the ten models in catalogue order', async () => {
    const response = await api.get('/api/models')

    expect(response.body.items.map((model) => model.slug)).toEqual([
      '928',
      '928-s',
      '928-s2',
      '928-s-us-4-7',
      '928-s-us-5-0',
      '928-s4',
      '928-s4-club-sport',
      '928-s4-se',
      '928-gt',
      '928-gts',
    ])
  })
})
