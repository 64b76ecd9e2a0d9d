import { buildViewingChecklist, listYears } from '..'
import { KNOWN_MODELS } from '../src/knownModels'

const ALL_CARS = KNOWN_MODELS.flatMap((model) =>
  listYears(model).flatMap((year) =>
    ['manual', 'auto', null].map((transmission) => ({ modelSlug: model.slug, year, transmission })),
  ),
)

const listItemIds = (car) => buildViewingChecklist(car).flatMap(({ items }) => items.map(({ id }) => id))

describe('buildViewingChecklist', () => {
  it('orders the sections as a viewing proceeds', () => {
    const sections = buildViewingChecklist({ modelSlug: '928-s4', year: 1989, transmission: 'auto' })

    expect(sections.map(({ title }) => title)).toEqual([
      'Paperwork',
      'Bodywork',
      'Under the bonnet',
      'Inside, with the ignition on',
      'With the engine running',
      'On the road',
      'Underneath, on a lift',
    ])
  })

  it.each([
    ['flexPlate', '928-s4', 1989, 'auto'],
    ['flexPlate', '928-s4', 1989, null],
    ['flexPlate', 'unknown', 1989, null],
    ['crankshaftEndFloat', '928', 1978, 'auto'],
    ['synchromesh', '928-s2', 1984, 'manual'],
    ['ballJoints', '928-s', 1983, null],
    ['beltWarning', '928-s2', 1985, null],
    ['distributorBelt', '928-s2', 1985, null],
    ['injectionUnit', '928-s2', 1984, null],
    ['psdWarning', '928-s4', 1990, null],
    ['seEngineStamp', '928-s4-se', 1988, null],
    ['gtOptionCode', '928-gt', 1989, null],
    ['gtsOilUse', '928-gts', 1992, null],
  ])('includes %s for a %s of %d with transmission %s', (itemId, modelSlug, year, transmission) => {
    expect(listItemIds({ modelSlug, year, transmission })).toContain(itemId)
  })

  it.each([
    ['flexPlate', '928-s4', 1989, 'manual'],
    ['flexPlate', '928-gt', 1990, null],
    ['flexPlate', '928-s4-se', 1988, null],
    ['flexPlate', '928-s4-club-sport', 1988, null],
    ['crankshaftEndFloat', '928', 1978, 'manual'],
    ['synchromesh', '928-s2', 1984, 'auto'],
    ['synchromesh', '928-s2', 1985, 'manual'],
    ['ballJoints', '928-s2', 1984, null],
    ['beltWarning', '928-s2', 1984, null],
    ['distributorBelt', '928-s-us-5-0', 1985, null],
    ['injectionUnit', '928-s-us-4-7', 1984, null],
    ['psdWarning', '928-gt', 1989, null],
  ])('omits %s for a %s of %d with transmission %s', (itemId, modelSlug, year, transmission) => {
    expect(listItemIds({ modelSlug, year, transmission })).not.toContain(itemId)
  })

  it('omits only the model-specific items for an unknown slug', () => {
    const car = { modelSlug: '928-gts', year: 1993, transmission: 'auto' }
    const generalIds = listItemIds({ ...car, modelSlug: 'unknown' })

    expect(listItemIds(car).filter((id) => !generalIds.includes(id))).toEqual(['gtsOilUse', 'injectionUnit'])
  })

  it('gives every car 25 to 35 items', () => {
    const itemCounts = ALL_CARS.map((car) => listItemIds(car).length)

    expect(itemCounts.filter((itemCount) => itemCount < 25 || itemCount > 35)).toEqual([])
  })

  it('never repeats an id within a checklist', () => {
    expect(ALL_CARS.map(listItemIds).filter((ids) => new Set(ids).size !== ids.length)).toEqual([])
  })

  it('keeps the ids under which phones store answers', () => {
    expect([...new Set(ALL_CARS.flatMap(listItemIds))].sort()).toEqual([
      'airFlaps',
      'aluminiumPanels',
      'ballJoints',
      'beltWarning',
      'chassisNumber',
      'coldAir',
      'coolantLeaks',
      'crankshaftEndFloat',
      'dampersAndBrakeHoses',
      'distributorBelt',
      'electrics',
      'enginePower',
      'flexPlate',
      'fuelHoseInvoice',
      'fuelHoses',
      'gtOptionCode',
      'gtsOilUse',
      'hotRestart',
      'idleVibration',
      'injectionUnit',
      'optionLabel',
      'panelDamage',
      'passengerFootwell',
      'psdWarning',
      'seEngineStamp',
      'serviceInvoices',
      'sillsAndArches',
      'steeringLeaks',
      'subframeMounts',
      'synchromesh',
      'timingBeltInvoice',
      'torqueTube',
      'warningLamps',
      'waterPumpInvoice',
      'windowSurrounds',
    ])
  })
})
