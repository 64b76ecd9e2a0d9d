import { buildViewingChecklist } from '@teledial/domain'
import { describeCar, formatMiles } from '../../utils/carFormat'
import { formatEventDates } from '../../utils/eventFormat'
import { listPerformanceFacts } from '../../utils/modelFormat'
import { matchesSearch } from '../../utils/textFormat'
import { formatViewingReport } from '../../utils/viewingFormat'
import { CAR, MODEL } from '../support/fixtures'

jest.mock('@react-native-async-storage/async-storage', () => ({}))
jest.mock('../../utils/toasts', () => ({}))

describe('describeCar', () => {
  it('takes the name and paint from the catalogue', () => {
    expect(describeCar(CAR, [MODEL])).toMatchObject({
      title: '1989 928 S4',
      colourHex: '#C8171E',
      summary: 'Guards Red · Manual · 86,500 miles',
    })
  })

  it('describes a car before the catalogue has loaded', () => {
    expect(describeCar(CAR)).toMatchObject({ title: '1989 928', summary: 'Manual · 86,500 miles' })
  })
})

describe('formatMiles', () => {
  it.each([
    [0, '0 miles'],
    [1, '1 mile'],
    [999999, '999,999 miles'],
  ])('formats %d', (miles, expectedText) => {
    expect(formatMiles(miles)).toBe(expectedText)
  })
})

describe('formatEventDates', () => {
  it.each([
    ['a winter day', '2027-01-09T09:00Z', '2027-01-09T12:00Z', 'Sat 9 Jan 2027\n09:00–12:00'],
    [
      'a summer day that starts before midnight UTC',
      '2027-06-04T23:30Z',
      '2027-06-05T11:00Z',
      'Sat 5 Jun 2027\n00:30–12:00',
    ],
    ['the day the clocks go back', '2027-10-30T23:30Z', '2027-10-31T12:00Z', 'Sun 31 Oct 2027\n00:30–12:00'],
    ['several days', '2027-05-07T09:00Z', '2027-05-09T15:00Z', 'Fri 7 May – Sun 9 May 2027'],
  ])('formats %s in UK time', (_description, startsAt, endsAt, expectedText) => {
    expect(formatEventDates({ startsAt, endsAt })).toBe(expectedText)
  })
})

describe('listPerformanceFacts', () => {
  it('gives a value only to the figures that were published', () => {
    const record = { zeroTo60s: null, zeroTo62s: 6, topSpeedMph: 168, powerBhp: null, torqueLbft: null }

    expect(listPerformanceFacts(record).filter(([, value]) => value)).toEqual([
      ['performance.zeroTo62', '6.0 s'],
      ['performance.topSpeed', '168 mph'],
    ])
  })
})

describe('matchesSearch', () => {
  it.each([
    ['', true],
    ['GUIDE  928', true],
    ["buyer's", true],
    ['buyers', true],
    ['guide 944', false],
    ['.*', false],
  ])('for "%s" returns %s', (searchText, isMatch) => {
    expect(matchesSearch('The 928 buyer’s guide', searchText)).toBe(isMatch)
  })
})

describe('formatViewingReport', () => {
  it('lists concerns with their notes, then passes, then the rest', () => {
    const car = { modelSlug: '928-s4', modelName: '928 S4', year: 1989, transmission: 'manual' }
    const [passedItem, concernItem] = buildViewingChecklist(car)[0].items
    const entries = {
      [passedItem.id]: { result: 'pass', note: '' },
      [concernItem.id]: { result: 'concern', note: ' Sample note ' },
    }

    const report = formatViewingReport({ ...car, label: 'Red one', createdAt: '2027-01-07T12:00Z', entries })

    expect(report.split('\n\n')).toEqual([
      'Viewing checklist: 1989 928 S4\nRed one · Manual · 7 January 2027',
      `1 concern\n- ${concernItem.title}\n  Sample note`,
      `1 passed\n- ${passedItem.title}`,
      expect.stringMatching(/^\d+ not checked\n/),
    ])
  })
})
