import { fireEvent, screen } from '@testing-library/react-native'
import { CAR_TITLE, createCar, fetchOwnCars } from '../support/factories'
import { launchAtCarAction, launchAtTab } from '../support/flows'
import { enterText, goBack, pressButton } from '../support/interactions'
import { phone } from '../support/phone'

describe.each([
  ['car', ['Add a car'], 'Public notes (optional)'],
  ['listing', [`Sell, ${CAR_TITLE}`], 'Town or county'],
  ['profile', ['Edit profile'], 'Region (optional)'],
  ['service record', [`Servicing, ${CAR_TITLE}`, 'Add a record'], 'Notes (optional)'],
  ['viewing', ['Viewing checklists', 'Start a viewing checklist'], 'Name (optional)'],
])('the %s editor', (_editorName, buttonNames, fieldLabel) => {
  beforeEach(async () => {
    await launchAtTab('Me', { member: (await createCar()).owner })
    for (const buttonName of buttonNames) {
      await pressButton(buttonName)
    }
  })

  it('shows no advert', () => {
    expect(screen.getByLabelText(fieldLabel)).toBeOnTheScreen()
    expect(screen.queryByText(/Advertisement/)).not.toBeOnTheScreen()
  })

  it('asks before discarding typed text', async () => {
    await enterText(fieldLabel, 'Sample text')

    await goBack()
    await pressButton('Keep editing')

    expect(await screen.findByLabelText(fieldLabel)).toHaveDisplayValue('Sample text')
  })
})

describe('leaving an editor', () => {
  it('asks nothing when it is unchanged', async () => {
    await launchAtCarAction(await createCar({ photoCount: 1, mileage: 86500 }), 'Edit')

    await goBack()

    expect(screen.getByRole('heading', { name: 'My cars' })).toBeOnTheScreen()
  })

  it('saves nothing when a change to the photos is discarded', async () => {
    const car = await createCar({ photoCount: 1 })
    await launchAtCarAction(car, 'Edit')
    await pressButton('Remove photo 1')

    await goBack()
    await pressButton('Discard')

    expect(await screen.findByRole('heading', { name: 'My cars' })).toBeOnTheScreen()
    expect(await fetchOwnCars(car.owner)).toMatchObject([{ photos: car.photos }])
  })
})

describe('saving an editor', () => {
  it('waits while picked photos are being resized', async () => {
    phone.gateways.photoPicker.pickPhotos.mockReturnValue(new Promise(() => undefined))
    await launchAtCarAction(await createCar(), 'Edit')

    fireEvent.press(screen.getByRole('button', { name: 'Add photos' }))

    expect(await screen.findByRole('button', { name: 'Save', disabled: true })).toBeOnTheScreen()
  })
})
