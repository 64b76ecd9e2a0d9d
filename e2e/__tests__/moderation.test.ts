import { screen } from '@testing-library/react-native'
import { runSql } from '../support/backend'
import { callApi, CAR_TITLE, createCar, createCarForSale, createEditor, createMember } from '../support/factories'
import { launchAtCarDetail, launchAtTab } from '../support/flows'
import { enterText, goBack, openTab, pressButton } from '../support/interactions'

const sendReport = async () => {
  await pressButton('Report')
  await enterText('What is wrong?', 'Sample reason')
  await pressButton('Send report')
}

describe('a member', () => {
  it('can report a car only once', async () => {
    await createCar()
    await launchAtCarDetail({ member: await createMember() })

    await sendReport()
    await sendReport()

    expect(screen.getByRole('alert', { name: 'You have already reported this car.' })).toBeOnTheScreen()
    expect(await runSql('select reason from reports')).toEqual([{ reason: 'Sample reason' }])
  })

  it('no longer sees the cars of a blocked owner', async () => {
    await createCar()
    await launchAtCarDetail({ member: await createMember() })

    await pressButton('Block owner')
    await pressButton('Yes, block them')

    expect(await screen.findByText('No cars in the Gallery yet')).toBeOnTheScreen()
  })

  it('sees the cars of an unblocked owner again', async () => {
    const [member, car] = await Promise.all([createMember(), createCar()])
    await callApi(member, 'POST', '/me/blocks', { profileId: car.owner.id })
    await launchAtTab('Me', { member })

    await pressButton('Blocked members')
    await pressButton('Unblock Sample Owner')

    await goBack()
    await openTab('Gallery')
    expect(screen.getByRole('button', { name: CAR_TITLE })).toBeOnTheScreen()
  })

  it('sees no editor action', async () => {
    await createCarForSale()

    await launchAtCarDetail({ member: await createMember() })

    expect(screen.getByRole('button', { name: 'Report' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Hide/ })).not.toBeOnTheScreen()
  })
})

describe('an editor', () => {
  it('has a badge on Me', async () => {
    await launchAtTab('Me', { member: await createEditor() })

    expect(screen.getByText('Club editor')).toBeOnTheScreen()
  })

  it('hides a listing and leaves its car', async () => {
    await createCarForSale()
    await launchAtCarDetail({ member: await createEditor() })

    await pressButton('Hide listing')
    await pressButton('Yes, hide it')

    expect(await screen.findByText('Sample Owner')).toBeOnTheScreen()
    expect(screen.queryByText('£25,000')).not.toBeOnTheScreen()
  })

  it('hides a car', async () => {
    await createCar()
    await launchAtCarDetail({ member: await createEditor() })

    await pressButton('Hide')
    await pressButton('Yes, hide it')

    expect(await screen.findByText('No cars in the Gallery yet')).toBeOnTheScreen()
  })
})
