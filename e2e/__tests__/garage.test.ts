import { screen } from '@testing-library/react-native'
import { runSql } from '../support/backend'
import { CAR_TITLE, createCar, createCarForSale, fetchOwnCars } from '../support/factories'
import {
  fillNewCar,
  launchAtCarAction,
  launchAtCarDetail,
  launchAtTab,
  launchWithNewCarForm,
  signUp,
} from '../support/flows'
import {
  chooseOption,
  enterText,
  listImageSources,
  openDropdown,
  openTab,
  pressButton,
  pressControl,
} from '../support/interactions'
import { clearFault, dropResponse } from '../support/network'

describe('adding a car', () => {
  it('check 2: shows a new member’s car in My cars and in the Gallery', async () => {
    await launchAtTab('Me')
    await signUp('newcomer@example.com')
    expect(screen.getByText('No cars yet — add yours')).toBeOnTheScreen()

    await fillNewCar()
    await pressButton('Add photos')
    await pressButton('Save')

    expect(screen.getByRole('heading', { name: 'My cars' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: CAR_TITLE })).toBeOnTheScreen()
    await openTab('Gallery')
    expect(screen.getByRole('button', { name: CAR_TITLE })).toBeOnTheScreen()
    expect(listImageSources()).toMatchObject([{ uri: expect.stringContaining('/media/') }])
  })

  it('check 3: blocks Save with an error on a year outside the model’s range', async () => {
    const member = await launchWithNewCarForm()

    await enterText('Model year', '1995')
    await pressButton('Save')

    const expectedMessage = 'Enter a year from 1987 to 1991 for the 928 S4.'
    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen()
    expect(screen.getByLabelText('Model year')).toHaveProp('accessibilityHint', expectedMessage)
    expect(await fetchOwnCars(member)).toEqual([])
  })

  it('saves every optional field', async () => {
    const member = await launchWithNewCarForm()

    await pressControl('radio', 'Automatic')
    await enterText('Colour (optional)', 'Sample teal')
    await enterText('Mileage (optional)', '86,500')
    await enterText('Chassis number (optional)', 'wp0zzz92zks840001')
    await enterText('Public notes (optional)', 'Sample notes')
    await pressControl('switch', 'Show in the Gallery')
    await pressButton('Save')

    expect(await fetchOwnCars(member)).toMatchObject([
      {
        transmission: 'auto',
        colourText: 'Sample teal',
        mileage: 86500,
        chassisNo: 'WP0ZZZ92ZKS840001',
        notes: 'Sample notes',
        isPublic: false,
      },
    ])
  })

  it('saves a colour picked from the model’s list', async () => {
    const member = await launchWithNewCarForm()

    await enterText('Colour (optional)', 'guards 80k')
    await chooseOption('Colour (optional)', /^Guards Red/)
    await pressButton('Save')

    expect(screen.getByRole('button', { name: CAR_TITLE })).toHaveTextContent(/Guards Red/)
    expect(await fetchOwnCars(member)).toMatchObject([{ colourId: expect.any(String), colourText: null }])
  })

  it('warns, without blocking Save, when the chassis number is for another year', async () => {
    const member = await launchWithNewCarForm()

    await enterText('Chassis number (optional)', 'WP0ZZZ92ZJS840001')
    expect(screen.getByText(/for model year 1988, not 1989/)).toBeOnTheScreen()
    await pressButton('Save')

    expect(await fetchOwnCars(member)).toHaveLength(1)
  })

  it('creates one car when Save is retried after a lost response', async () => {
    const member = await launchWithNewCarForm()
    dropResponse(/^PUT/)
    await pressButton('Save')

    clearFault()
    await pressButton('Retry')

    expect(screen.getByRole('button', { name: CAR_TITLE })).toBeOnTheScreen()
    expect(await fetchOwnCars(member)).toHaveLength(1)
  })
})

describe('editing a car', () => {
  it('check 4: shows factory figures only while the year matches a record', async () => {
    const car = await createCar({ transmission: 'manual' })
    await launchAtCarDetail({ member: car.owner })
    for (const figure of ['5.9 s', '168 mph', '316 bhp']) {
      expect(screen.getByText(figure)).toBeOnTheScreen()
    }

    await pressButton(`Edit, ${CAR_TITLE}`)
    await enterText('Model year', '1990')
    await pressButton('Save')

    expect(screen.getByText('No factory data for this car yet')).toBeOnTheScreen()
  })

  it('keeps the model, colour and photos of an unchanged car', async () => {
    const [colour] = await runSql(
      "select id from model_colours where model_id = (select id from models where slug = '928-s4')",
    )
    const car = await createCar({ colourId: colour.id, photoCount: 1 })
    await launchAtCarAction(car, 'Edit')

    await pressButton('Save')

    expect(screen.getByRole('alert', { name: 'Car saved' })).toBeOnTheScreen()
    expect(await fetchOwnCars(car.owner)).toMatchObject([
      { modelId: car.modelId, colourId: colour.id, photos: car.photos },
    ])
  })

  it('shows the server’s refusal to make a car for sale private', async () => {
    await launchAtCarAction(await createCarForSale(), 'Edit')

    await pressControl('switch', 'Show in the Gallery')
    await pressButton('Save')

    expect(screen.getByRole('alert', { name: /has to stay in the Gallery/ })).toBeOnTheScreen()
  })

  it('deletes a car after confirmation', async () => {
    const car = await createCar()
    await launchAtCarAction(car, 'Edit')

    await pressButton('Delete car')
    await pressButton('Yes, delete it')

    expect(await screen.findByText('No cars yet — add yours')).toBeOnTheScreen()
    expect(await fetchOwnCars(car.owner)).toEqual([])
  })

  it('returns to My cars after deleting a car from its detail', async () => {
    await launchAtCarDetail({ member: (await createCar()).owner })
    await pressButton(`Edit, ${CAR_TITLE}`)

    await pressButton('Delete car')
    await pressButton('Yes, delete it')

    expect(await screen.findByText('No cars yet — add yours')).toBeOnTheScreen()
  })
})

describe('the model picker', () => {
  it('accepts the same model again after its text is cleared', async () => {
    await launchWithNewCarForm()

    await enterText('Model', '')
    await chooseOption('Model', '928 S4')

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('928 S4')
  })

  it('keeps its list open when typing replaces the chosen model', async () => {
    await launchAtCarAction(await createCar(), 'Edit')
    await openDropdown('Model', '928 GTS')

    await enterText('Model', 'gts')

    expect(screen.getByText('928 GTS')).toBeOnTheScreen()
  })
})
