import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { createCar, fetchOwnCars } from '../support/factories'
import { launchAtCarAction, launchWithNewCarForm, UNREACHABLE_MESSAGE } from '../support/flows'
import { pressButton } from '../support/interactions'
import { clearFault, dropRequests, refuseRequests, UNAVAILABLE_MESSAGE } from '../support/network'
import { phone } from '../support/phone'

describe('photos', () => {
  it.each([
    ['a lost connection', dropRequests, UNREACHABLE_MESSAGE],
    ['a 503', refuseRequests, UNAVAILABLE_MESSAGE],
  ])('keeps the form after %s, and uploads again on retry', async (_faultName, injectFault, expectedMessage) => {
    const member = await launchWithNewCarForm()
    injectFault(/photos/)
    await pressButton('Add photos')
    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen()

    clearFault()
    await pressButton('Retry upload')
    await pressButton('Save')

    expect(await fetchOwnCars(member)).toMatchObject([{ year: 1989, photos: [expect.anything()] }])
  })

  it('links to Settings when photo permission is denied', async () => {
    phone.gateways.photoPicker.pickPhotos.mockResolvedValue({ photos: [], rejection: 'permissionDenied' })
    await launchAtCarAction(await createCar(), 'Edit')

    await pressButton('Add photos')
    await pressButton('Open Settings')

    expect(Linking.openSettings).toHaveBeenCalled()
  })

  it('names the limit when a photo is too large', async () => {
    phone.gateways.photoPicker.pickPhotos.mockResolvedValue({ photos: [], rejection: 'tooLarge' })
    await launchAtCarAction(await createCar(), 'Edit')

    await pressButton('Add photos')

    expect(screen.getByRole('alert', { name: /over 10 MB/ })).toBeOnTheScreen()
  })

  it('offers no more than eight photos', async () => {
    await launchAtCarAction(await createCar({ photoCount: 7 }), 'Edit')

    await pressButton('Add photos')

    expect(phone.gateways.photoPicker.pickPhotos).toHaveBeenCalledWith(1)
    expect(screen.queryByRole('button', { name: 'Add photos' })).not.toBeOnTheScreen()
  })

  it.each([
    ['Move photo 2 earlier', [1, 0, 2]],
    ['Remove photo 2', [0, 2]],
  ])('saves the photos after "%s"', async (buttonName, expectedIndexes) => {
    const car = await createCar({ photoCount: 3 })
    await launchAtCarAction(car, 'Edit')

    await pressButton(buttonName)
    await pressButton('Save')

    expect(await fetchOwnCars(car.owner)).toMatchObject([{ photos: expectedIndexes.map((index) => car.photos[index]) }])
  })
})
