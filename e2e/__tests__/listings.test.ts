import { screen, within } from '@testing-library/react-native'
import { runSql } from '../support/backend'
import { CAR_TITLE, createCar, createCarForSale, publishListing } from '../support/factories'
import { fillListing, launchAtCarAction, launchAtCarDetail } from '../support/flows'
import { enterText, goBack, openTab, pressButton } from '../support/interactions'
import { clearFault, dropResponse } from '../support/network'

const listStatuses = async () => (await runSql('select status from listings')).map(({ status }) => status)

const launchWithListingForm = async (carOptions = { photoCount: 1 }) => {
  const car = await createCar(carOptions)
  await launchAtCarAction(car, 'Sell')
  await fillListing()
  return car
}

describe('publishing', () => {
  it('check 5: shows the ribbon and price in the Gallery, also under "For sale only"', async () => {
    await createCar({ year: 1990 })
    await launchWithListingForm()

    await pressButton('Publish')

    await openTab('Gallery')
    const card = within(screen.getByRole('button', { name: CAR_TITLE }))
    expect(card.getByText('For sale')).toBeOnTheScreen()
    expect(card.getByText('£25,000')).toBeOnTheScreen()
    await pressButton('For sale only')
    expect(screen.getByText(/928 S4/)).toHaveTextContent(CAR_TITLE)
  })

  it('check 6: refuses a car with no photos and asks for one', async () => {
    await launchWithListingForm({ photoCount: 0 })

    await pressButton('Publish')

    expect(screen.getByRole('alert', { name: 'Add a photo before you publish.' })).toBeOnTheScreen()
    expect(await listStatuses()).toEqual(['draft'])
  })

  it('check 7: opens the active listing instead of a second one', async () => {
    await launchAtCarAction(await createCarForSale(), 'Listing')

    expect(screen.getByText(/already has a listing, and can have only one/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Publish' })).not.toBeOnTheScreen()
  })

  it('check 7: refuses a second listing when another phone has just published one', async () => {
    await publishListing(await launchWithListingForm())

    await pressButton('Publish')

    expect(screen.getByRole('alert', { name: /already has a listing/ })).toBeOnTheScreen()
    expect(await listStatuses()).toEqual(['active'])
  })

  it('shows a message at each invalid field', async () => {
    await launchAtCarAction(await createCar(), 'Sell')

    await enterText('Price (£)', '25k')
    await enterText('Town or county', 'KT13 0QN')
    await pressButton('Publish')

    expect(screen.getByLabelText('Price (£)').props.accessibilityHint).toMatch(/25,000/)
    expect(screen.getByLabelText('Town or county').props.accessibilityHint).toMatch(/full postcode/)
    expect(screen.getByLabelText('Contact e-mail address').props.accessibilityHint).toMatch(/e-mail address/)
  })

  it.each([
    ['creation', /^POST \/api\/listings$/],
    ['publication', /publish$/],
  ])('publishes one listing on Retry after the response to its %s is lost', async (_step, requestPattern) => {
    await launchWithListingForm()
    dropResponse(requestPattern)
    await pressButton('Publish')

    clearFault()
    await pressButton('Retry')

    expect(screen.getByRole('alert', { name: 'Your car is up for sale' })).toBeOnTheScreen()
    expect(await listStatuses()).toEqual(['active'])
  })

  it('keeps a draft to publish later', async () => {
    await launchWithListingForm()
    await pressButton('Save draft')
    expect(screen.getByText('Draft listing')).toBeOnTheScreen()

    await pressButton(`Listing, ${CAR_TITLE}`)
    await pressButton('Publish')

    expect(await runSql('select status, price_gbp from listings')).toEqual([{ status: 'active', price_gbp: 25000 }])
  })
})

describe('an active listing', () => {
  it('check 8: loses its ribbon in the Gallery when marked sold', async () => {
    await launchAtCarDetail({ member: (await createCarForSale()).owner })
    await pressButton(`Listing, ${CAR_TITLE}`)

    await pressButton('Mark sold')
    await pressButton('Yes, it’s sold')

    await screen.findByRole('heading', { name: 'Factory performance' })
    await goBack()
    expect(screen.getByRole('button', { name: CAR_TITLE })).not.toHaveTextContent(/For sale|£/)
    expect(await listStatuses()).toEqual(['sold'])
  })

  it('shows an edited price in the Gallery', async () => {
    await launchAtCarAction(await createCarForSale(), 'Listing')

    await enterText('Price (£)', '£22,500')
    await pressButton('Save changes')

    await openTab('Gallery')
    expect(screen.getByText('£22,500')).toBeOnTheScreen()
  })

  it('is renewed for 90 days', async () => {
    const car = await createCarForSale()
    await runSql("update listings set ends_at = now() + interval '1 day'")
    await launchAtCarAction(car, 'Listing')

    await pressButton('Renew')

    expect(screen.getByRole('alert', { name: 'Renewed for 90 days' })).toBeOnTheScreen()
    expect(await runSql("select from listings where ends_at > now() + interval '89 days'")).toHaveLength(1)
  })

  it('is withdrawn after confirmation', async () => {
    await launchAtCarAction(await createCarForSale(), 'Listing')

    await pressButton('Withdraw')
    await pressButton('Yes, withdraw it')

    expect(await screen.findByText('Listing ended')).toBeOnTheScreen()
    expect(await listStatuses()).toEqual(['withdrawn'])
  })
})

describe('a closed listing', () => {
  it('passes its price, but not its contact, to the next listing', async () => {
    const car = await createCarForSale()
    await runSql("update listings set status = 'withdrawn'")

    await launchAtCarAction(car, 'Sell')

    expect(screen.getByLabelText('Price (£)')).toHaveDisplayValue('25,000')
    expect(screen.getByLabelText('Contact e-mail address')).toHaveDisplayValue('')
  })

  it('tells the owner whom to write to when an editor has hidden it', async () => {
    const car = await createCarForSale()
    await runSql("update listings set status = 'hidden'")

    await launchAtCarAction(car, 'Sell')

    expect(screen.getByRole('alert', { name: /hidden this listing.*support@teledial.example/ })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Publish' })).not.toBeOnTheScreen()
  })
})
