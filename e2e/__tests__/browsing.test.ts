import { screen, within } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { launchApp } from '../support/app'
import { runSql } from '../support/backend'
import { CAR_TITLE, createCar, createCarForSale, createNumberedCars } from '../support/factories'
import { launchAtCarDetail, launchAtTab } from '../support/flows'
import {
  enterText,
  listImageSources,
  openTab,
  pressButton,
  pressControl,
  pullToRefresh,
  scrollToText,
} from '../support/interactions'
import { clearFault, dropRequests } from '../support/network'

const listCarTitles = () => screen.queryAllByText(/^\d{4} 928/).map((title) => title.props.children)

describe('Models', () => {
  it('check 1: lists the catalogue for a visitor, who cannot reach the car editor', async () => {
    await launchApp()
    expect(screen.getAllByRole('button', { name: /^928/ })).toHaveLength(10)

    await openTab('Me')
    expect(screen.queryByRole('button', { name: 'Add a car' })).not.toBeOnTheScreen()
    await openTab('Gallery')
    await pressButton('Add a car')

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Model year', { includeHiddenElements: true })).not.toBeOnTheScreen()
  })

  it('ignores case and spaces in a search', async () => {
    await launchApp()

    await enterText('Search models', '928gts')

    expect(screen.getByRole('button', { name: /^928/ })).toHaveAccessibleName('928 GTS, 1992–1995')
  })

  it('repaints the drawing and names the paint when a swatch is tapped', async () => {
    await launchApp()
    await pressButton('928, 1978–1982')

    await pressControl('radio', 'Arrow Blue (305)')

    expect(screen.UNSAFE_getAllByType('SvgXml').at(-1)).toHaveProp('color', '#17428F')
    expect(screen.getByText('Arrow Blue')).toBeOnTheScreen()
    expect(screen.getByText('Paint code 305')).toBeOnTheScreen()
  })

  it('opens the Gallery, filtered to the model, from its community count', async () => {
    await Promise.all([createCar(), createCar({ modelSlug: '928-gt' })])
    await launchApp()
    await pressButton('928 S4')

    await pressButton('1 community car')

    expect(screen.getByRole('button', { name: 'Model: 928 S4' })).toBeSelected()
    expect(listCarTitles()).toEqual([CAR_TITLE])
  })
})

describe('Gallery', () => {
  it.each([
    ['Model', '928 GTS'],
    ['Year', '1993'],
    ['Gearbox', 'Automatic'],
    ['Price', 'Up to £20,000'],
  ])('filters by %s', async (filterName, optionName) => {
    await Promise.all([
      createCarForSale({ transmission: 'manual' }),
      createCarForSale({ modelSlug: '928-gts', year: 1993, transmission: 'auto', listing: { priceGbp: 20000 } }),
    ])
    await launchAtTab('Gallery')

    await pressButton(filterName)
    await pressControl('radio', optionName)

    await screen.findByText('1993 928 GTS')
    expect(listCarTitles()).toEqual(['1993 928 GTS'])
  })

  it('says "No cars for sale" and offers the whole gallery', async () => {
    await createCar()
    await launchAtTab('Gallery')

    await pressButton('For sale only')
    expect(screen.getByText('No cars for sale')).toBeOnTheScreen()
    await pressButton('Show all cars')

    expect(listCarTitles()).toEqual([CAR_TITLE])
  })

  it('shows a new car after a pull to refresh', async () => {
    await launchAtTab('Gallery')
    expect(screen.getByText('No cars in the Gallery yet')).toBeOnTheScreen()
    await createCar()

    await pullToRefresh()

    expect(listCarTitles()).toEqual([CAR_TITLE])
  })

  it('loads the next page on Retry after it has failed', async () => {
    await createNumberedCars(21)
    await launchAtTab('Gallery')
    dropRequests()
    await scrollToText('Retry')

    clearFault()
    await pressButton('Retry')

    expect(await scrollToText('Sample colour 21')).toBeOnTheScreen()
  })
})

describe('Car detail', () => {
  it('shows the car, its owner and its listing, but not its chassis number', async () => {
    await createCarForSale({
      colourText: 'Sample teal',
      mileage: 86500,
      notes: 'Sample notes',
      chassisNo: 'WP0ZZZ92ZKS840001',
    })

    await launchAtCarDetail()

    for (const text of ['Sample teal', '86,500 miles', 'Sample notes', 'Sample Owner', '£25,000', 'Surrey']) {
      expect(screen.getByText(text)).toBeOnTheScreen()
    }
    expect(screen.queryByText(/WP0/)).not.toBeOnTheScreen()
  })

  it.each([
    ['email', 'seller@example.com', 'E-mail the seller', 'mailto:seller@example.com'],
    ['phone', '07700 900123', 'Call the seller', 'tel:+447700900123'],
    ['message', '07700 900123', 'Text the seller', 'sms:+447700900123'],
  ])('contacts the seller by %s', async (contactMethod, contactValue, buttonName, expectedUrl) => {
    await createCarForSale({ listing: { contactMethod, contactValue } })
    await launchAtCarDetail()

    await pressButton(buttonName)

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl)
  })

  it('loads the largest rendition only in the full-screen viewer', async () => {
    const {
      photos: [photo],
    } = await createCar({ photoCount: 1 })
    await launchAtCarDetail()
    expect(listImageSources()).toEqual([{ uri: photo.mediumUrl }])

    await pressButton('View photo 1 of 1 full screen')

    expect(listImageSources()).toEqual([{ uri: photo.url }])
  })

  it('prompts the owner of a car without a gearbox to add it', async () => {
    await launchAtCarDetail({ member: (await createCar()).owner })

    await pressButton('Add the gearbox to see figures')

    expect(within(screen.getByLabelText('Gearbox')).getByRole('radio', { name: 'Not sure' })).toBeChecked()
  })

  it('takes a car that has been removed out of the Gallery once it is opened', async () => {
    await createCar()
    await launchAtTab('Gallery')
    await runSql('delete from cars')

    await pressButton(CAR_TITLE)
    expect(screen.getByText('No longer available')).toBeOnTheScreen()
    await pressButton('Go back')

    expect(listCarTitles()).toEqual([])
  })
})
