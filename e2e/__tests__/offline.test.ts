import { screen } from '@testing-library/react-native'
import { disableAirplaneMode, enableAirplaneMode, launchApp, relaunchApp, startApp, terminateApp } from '../support/app'
import { runSql } from '../support/backend'
import { advanceClock } from '../support/clock'
import {
  CAR_TITLE,
  createCar,
  createCarForSale,
  createClubArticles,
  createEvent,
  createServiceRecord,
  fetchOwnCars,
} from '../support/factories'
import {
  launchAtCarAction,
  launchAtCarDetail,
  launchAtTab,
  OFFLINE_BAR_TEXT,
  UNREACHABLE_MESSAGE,
} from '../support/flows'
import { enterText, openTab, pressButton, pullToRefresh } from '../support/interactions'
import { clearFault, dropRequests, stallRequests } from '../support/network'
import { dumpStorage, reportConnection } from '../support/phone'

const relaunchOffline = async () => {
  await enableAirplaneMode()
  await relaunchApp()
}

const openArticle = async (title) => {
  await openTab('Articles')
  await pressButton(title)
}

describe('saved content', () => {
  it('check 10: includes an article that was listed but never opened, under the offline bar', async () => {
    await createClubArticles(1)
    await launchAtTab('Articles')

    await relaunchOffline()

    await openArticle('Sample article 1')
    expect(await screen.findByText('Sample body 1')).toBeOnTheScreen()
    expect(screen.getByText(OFFLINE_BAR_TEXT)).toBeOnTheScreen()
  })

  it('check 10: survives a failed refresh and a relaunch 30 days later', async () => {
    await createClubArticles(1)
    await launchAtTab('Articles')
    await enableAirplaneMode()
    await pullToRefresh()
    expect(screen.getByRole('alert', { name: UNREACHABLE_MESSAGE })).toBeOnTheScreen()

    advanceClock({ days: 30 })
    await relaunchApp()

    await openArticle('Sample article 1')
    expect(await screen.findByText('Sample body 1')).toBeOnTheScreen()
  })

  it('includes the buyer’s guide when 500 articles of 20 kB exceed Android’s storage', async () => {
    await createClubArticles(500)
    await launchApp()

    await relaunchOffline()

    expect(screen.getByRole('button', { name: '928 S4' })).toBeOnTheScreen()
    await openArticle('The 928 buyer’s guide')
    expect(await screen.findByText('Avoiding scams')).toBeOnTheScreen()
  })

  it('includes the articles after one that was removed before its download', async () => {
    await createClubArticles(2)
    await launchAtTab('Articles')
    await runSql("update articles set body_html = 'Revised body ' || id")
    dropRequests(/articles\/1/)
    await pullToRefresh()
    await runSql("delete from articles where id = '1'")

    clearFault()
    await relaunchApp()

    expect(dumpStorage()).toContain('Revised body 2')
  })

  it('includes the gallery and the events, although their tabs were never opened', async () => {
    await Promise.all([createCar(), createEvent()])
    await launchApp()

    await relaunchOffline()

    await openTab('Gallery')
    expect(screen.getByRole('button', { name: CAR_TITLE })).toBeOnTheScreen()
    await openTab('Events')
    expect(screen.getByRole('button', { name: 'Sample meet' })).toBeOnTheScreen()
  })

  it('includes an opened car with its factory figures', async () => {
    await createCar({ transmission: 'manual' })
    await launchAtCarDetail()

    await relaunchOffline()

    await openTab('Gallery')
    await pressButton(CAR_TITLE)
    expect(screen.getByText('168 mph')).toBeOnTheScreen()
  })

  it('includes My cars and their service history', async () => {
    const car = await createCar()
    await createServiceRecord(car, { notes: 'Sample belt notes' })
    await launchApp({ member: car.owner })

    await relaunchOffline()

    await openTab('Me')
    await pressButton(`Servicing, ${CAR_TITLE}`)
    expect(screen.getByText('Sample belt notes')).toBeOnTheScreen()
  })

  it('shows at launch before any response arrives', async () => {
    await launchApp()
    await terminateApp()
    advanceClock({ days: 1 })
    stallRequests()

    await startApp()

    expect(screen.getAllByRole('button', { name: /^928/ })).toHaveLength(10)
  })

  it('is replaced by an error with Retry on a first launch with no connection', async () => {
    dropRequests()
    reportConnection(false)
    await launchApp()
    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen()

    clearFault()
    await pressButton('Retry')

    expect(screen.getByRole('button', { name: '928 S4' })).toBeOnTheScreen()
  })
})

describe('writes', () => {
  it('are disabled on Me', async () => {
    await launchAtTab('Me', { member: (await createCar()).owner })

    await enableAirplaneMode()

    for (const name of ['Edit profile', 'Add a car', `Edit, ${CAR_TITLE}`, `Sell, ${CAR_TITLE}`, 'Delete account']) {
      expect(screen.getByRole('button', { name })).toBeDisabled()
    }
    expect(screen.getByRole('switch', { name: 'New UK events' })).toBeDisabled()
  })

  it('are disabled in an open listing', async () => {
    await launchAtCarAction(await createCarForSale(), 'Listing')

    await enableAirplaneMode()

    for (const name of ['Mark sold', 'Renew', 'Withdraw', 'Save changes']) {
      expect(screen.getByRole('button', { name })).toBeDisabled()
    }
  })

  it('resume with an open form’s contents when the connection returns', async () => {
    const car = await createCar()
    await launchAtCarAction(car, 'Edit')
    await enterText('Mileage (optional)', '90000')
    await enableAirplaneMode()
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()

    await disableAirplaneMode()
    await pressButton('Save')

    expect(await fetchOwnCars(car.owner)).toMatchObject([{ mileage: 90000 }])
  })
})

describe('the offline bar', () => {
  it('shows while the API is unreachable, and the app then recovers by itself', async () => {
    await launchAtTab('Events')
    dropRequests()
    await pullToRefresh()
    expect(screen.getByText(OFFLINE_BAR_TEXT)).toBeOnTheScreen()
    await createEvent()

    clearFault()

    expect(await screen.findByText('Sample meet')).toBeOnTheScreen()
    expect(screen.queryByText(OFFLINE_BAR_TEXT)).not.toBeOnTheScreen()
  })

  it('clears on a successful request, even if NetInfo still reports no connection', async () => {
    await launchApp()
    reportConnection(false)
    expect(screen.getByText(OFFLINE_BAR_TEXT)).toBeOnTheScreen()

    await pullToRefresh()

    expect(screen.queryByText(OFFLINE_BAR_TEXT)).not.toBeOnTheScreen()
  })

  it('stays hidden while NetInfo does not know the state', async () => {
    await launchApp()

    reportConnection(null)

    expect(screen.queryByText(OFFLINE_BAR_TEXT)).not.toBeOnTheScreen()
  })
})
