import { screen } from '@testing-library/react-native'
import { openBrowserAsync } from 'expo-web-browser'
import { launchApp, relaunchApp } from '../support/app'
import { runCommand, runSql } from '../support/backend'
import { advanceClock } from '../support/clock'
import { createCar, createClubArticles } from '../support/factories'
import { launchAtTab } from '../support/flows'
import {
  enterText,
  listImageSources,
  listNativeViews,
  openTab,
  pressButton,
  pressControl,
  pullToRefresh,
} from '../support/interactions'

const listTitles = () => screen.getAllByRole('button', { name: / · / }).map((card) => card.props.accessibilityLabel)

describe('the club site’s articles', () => {
  beforeEach(() => runCommand('syncClubArticles'))

  it('are filtered by a category chip', async () => {
    await launchAtTab('Articles')

    await pressButton('History')

    expect(listTitles()).toEqual([
      'The 928 story, 1977 to 1995',
      'Spot the spoiler',
      'The S4 SE, Britain’s own Club Sport',
    ])
  })

  it('are filtered by a search', async () => {
    await launchAtTab('Articles')

    await enterText('Search articles', 'SPOILER spot')

    expect(listTitles()).toEqual(['Spot the spoiler'])
  })

  it('are listed, with the buyer’s guide, on the models that they name', async () => {
    await launchApp()

    await pressButton('928 GTS')

    expect(screen.getByRole('button', { name: 'The 928 buyer’s guide' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'S4, GT & GTS side by side' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /Club Sport/ })).not.toBeOnTheScreen()
  })

  it('are rendered with their date, heading sizes and bold text', async () => {
    await launchAtTab('Articles')

    await pressButton('Planning a timing belt change')

    expect(screen.getByText(/20 November 2026/)).toBeOnTheScreen()
    expect(screen.getByText('Before you book')).toHaveStyle({ fontSize: 22 })
    expect(screen.getByText('date')).toHaveStyle({ fontSize: 17, fontWeight: 'bold' })
  })

  it('open a link in the in-app browser', async () => {
    await launchAtTab('Articles')
    await pressButton('What to take to a viewing')

    await pressControl('link', 'MOT history')

    expect(openBrowserAsync).toHaveBeenCalledWith('https://www.gov.uk/check-mot-history')
  })

  it('scroll a wide table sideways', async () => {
    await launchAtTab('Articles')

    await pressButton('S4, GT & GTS side by side')

    expect(listNativeViews('RCTScrollView').find(({ props }) => props.horizontal)).toHaveTextContent(/Rear tyres/)
  })

  it('load their images without the bearer token that our own photos get', async () => {
    const { owner, photos } = await createCar({ photoCount: 1 })
    await launchAtTab('Gallery', { member: owner })
    expect(listImageSources()).toEqual([
      { uri: photos[0].mediumUrl, headers: { Authorization: `Bearer ${owner.token}` } },
    ])

    await openTab('Articles')
    await pressButton('Spot the spoiler')

    expect(listImageSources()).toEqual(Array(3).fill({ uri: expect.stringContaining('/images/') }))
  })
})

describe('a new article', () => {
  it('appears at a launch only once the list is six hours old', async () => {
    await launchApp()
    await createClubArticles(1)

    advanceClock({ hours: 5.9 })
    await relaunchApp()
    await openTab('Articles')
    expect(listTitles()).not.toContain('Sample article 1')

    advanceClock({ hours: 0.1 })
    await relaunchApp()
    await openTab('Articles')
    expect(listTitles()).toContain('Sample article 1')
  })

  it('appears at once on a pull to refresh', async () => {
    await launchAtTab('Articles')
    await createClubArticles(1)

    await pullToRefresh()

    expect(listTitles()).toContain('Sample article 1')
  })
})

describe('the production advert banner', () => {
  const loadGateways = () => ({
    AdBanner: jest.requireActual('@teledial/mobile/components/adverts/SponsorBanner').default,
  })

  const createAdvert = () =>
    runSql(
      "insert into adverts (sponsor_name, headline, link_url) values ('Sample Parts', 'Belts', 'https://parts.example')",
    )

  it('is labelled on each list tab and opens the sponsor’s link', async () => {
    await createAdvert()
    await launchApp({ loadGateways })

    for (const tabName of ['Gallery', 'Articles', 'Events', 'Models']) {
      await openTab(tabName)
      await pressControl('link', 'Advertisement · Sample Parts')
    }

    expect(openBrowserAsync.mock.calls.flat()).toEqual(Array(4).fill('https://parts.example'))
  })

  it('collapses with no current advert', async () => {
    await launchApp({ loadGateways })

    expect(screen.queryByText(/Advertisement/)).not.toBeOnTheScreen()
  })
})
