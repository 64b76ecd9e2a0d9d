import modelData from '../../data/catalogue/models.json'
import { findRelatedModelIds } from '../../src/utils/articleModels'

const MODELS = modelData.map(({ slug, name }) => ({ id: slug, slug, name }))

describe('findRelatedModelIds', () => {
  it.each([
    ['A 928 GTS.', ['928-gts']],
    ['The GT’s camshafts', ['928-gt']],
    ['A 928 S4', ['928-s4']],
    ['A 928s4', ['928-s4']],
    ['A 928 S', ['928-s']],
    ['A 928S', ['928-s']],
    ['A 928-S', ['928-s']],
    ['S2/S4 brakes', ['928-s2', '928-s4']],
    ['A 928 S4 SE', ['928-s4-se']],
    ['The S4 SE and the S4', ['928-s4', '928-s4-se']],
    ['A 928 S4 Club Sport', ['928-s4-club-sport']],
    ['A 928 S 4.7 (US)', ['928-s-us-4-7']],
    ['A 928 S 5.0', ['928-s-us-5-0']],
    ['The 4.5 litre engine', ['928']],
    ['Early 928s and the GTS', ['928', '928-gts']],
    ['Add 4.5 litres of oil', []],
    ['All 928s, and the 928’s engine', []],
    ['A 928 seat, a GT3, an RS4 and a 911 S', []],
  ])('relates the body "%s" to %j', (bodyText, expectedIds) => {
    expect(findRelatedModelIds('Title', bodyText, MODELS)).toEqual(expectedIds)
  })

  it('relates "928" in a title to the first model when no other model is named', () => {
    expect(findRelatedModelIds('Jacking up a 928', 'Body', MODELS)).toEqual(['928'])
  })

  it('ignores "928" in a title when another model is named', () => {
    expect(findRelatedModelIds('My 928', 'It is a GTS.', MODELS)).toEqual(['928-gts'])
  })

  it('matches the name of a model that an editor added', () => {
    const models = [...MODELS, { id: 'added', slug: '928-weissach', name: '928 Weissach Edition' }]

    expect(findRelatedModelIds('Title', 'A Weissach Edition', models)).toEqual(['added'])
  })
})
