import { fireEventAsync, screen, within } from '@testing-library/react-native'
import { enableAirplaneMode, launchApp, relaunchApp } from '../support/app'
import { CAR_TITLE, createCarForSale } from '../support/factories'
import { launchAtCarDetail, startViewing } from '../support/flows'
import { enterText, goBack, openTab, pressButton, pressControl } from '../support/interactions'
import { dumpStorage, phone } from '../support/phone'

const FOOTWELL_CHECK = 'The passenger footwell is dry'
const FLEX_PLATE_CHECK = 'The flex plate is flat, not bowed'

const launchOffline = async () => {
  await launchApp()
  await enableAirplaneMode()
}

const getConcernRadio = () => within(screen.getByLabelText(FOOTWELL_CHECK)).getByRole('radio', { name: 'Concern' })

const launchAndRecordConcern = async () => {
  await launchOffline()
  await startViewing('Manual')
  await fireEventAsync.press(getConcernRadio())
  await pressButton(`Add a note: ${FOOTWELL_CHECK}`)
  await enterText(`Note: ${FOOTWELL_CHECK}`, 'Damp carpet')
}

describe('a viewing checklist', () => {
  it('completed offline survives a relaunch', async () => {
    await launchAndRecordConcern()

    await relaunchApp()

    await openTab('Me')
    await pressButton('Viewing checklists')
    await pressButton(CAR_TITLE)
    expect(getConcernRadio()).toBeChecked()
    expect(screen.getByLabelText(`Note: ${FOOTWELL_CHECK}`)).toHaveDisplayValue('Damp carpet')
  })

  it('is shared as text', async () => {
    await launchAndRecordConcern()

    await pressButton('Share')

    expect(phone.gateways.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`1 concern\n- ${FOOTWELL_CHECK}\n  Damp carpet`),
    )
  })

  it('is deleted from the phone after confirmation', async () => {
    await launchAndRecordConcern()

    await pressButton('Delete')
    await pressButton('Yes, delete it')

    expect(await screen.findByRole('heading', { name: 'Specification' })).toBeOnTheScreen()
    expect(dumpStorage()).not.toContain('Damp carpet')
  })

  it('has no flex plate item once the car is corrected to a manual', async () => {
    await launchApp()
    await startViewing('Automatic')
    expect(screen.getByText(FLEX_PLATE_CHECK)).toBeOnTheScreen()

    await pressButton('Edit')
    await pressControl('radio', 'Manual')
    await pressButton('Save')

    expect(screen.getByText(FOOTWELL_CHECK)).toBeOnTheScreen()
    expect(screen.queryByText(/flex plate/i)).not.toBeOnTheScreen()
  })

  it('starts from a car for sale with its details, and returns to it', async () => {
    await createCarForSale({ transmission: 'auto' })
    await launchAtCarDetail()

    await pressButton('Start a viewing checklist')
    await pressButton('Open checklist')

    expect(screen.getByText(CAR_TITLE)).toBeOnTheScreen()
    expect(screen.getByText(/^Surrey · Automatic/)).toBeOnTheScreen()
    await goBack()
    expect(screen.getByText('£25,000')).toBeOnTheScreen()
  })
})

describe('the chassis number decoder', () => {
  const decodeOffline = async (chassisNo) => {
    await launchOffline()
    await pressButton('Decode a chassis number')
    await enterText('Chassis number', chassisNo)
    await pressButton('Decode')
  }

  it('reads lower case, spaces and WPO as the clean number', async () => {
    await decodeOffline('wpo zzz92z ks840001')

    expect(screen.getByText('WP0ZZZ92ZKS840001')).toBeOnTheScreen()
    expect(screen.getByText('1989')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: '928 S4' })).toBeOnTheScreen()
    expect(screen.getByRole('heading', { name: 'What the number can’t tell you' })).toBeOnTheScreen()
  })

  it('reports a 944 number as not a 928', async () => {
    await decodeOffline('WP0ZZZ94ZJN400001')

    expect(screen.getByRole('alert', { name: 'This number belongs to a Porsche 944, not a 928.' })).toBeOnTheScreen()
  })
})
