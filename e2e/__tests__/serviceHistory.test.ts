import { screen } from '@testing-library/react-native'
import { runSql } from '../support/backend'
import { createCar, createServiceRecord } from '../support/factories'
import { launchAtCarAction } from '../support/flows'
import { enterText, pressButton, pressControl, scrollToText } from '../support/interactions'
import { clearFault, dropResponse } from '../support/network'
import { phone } from '../support/phone'

const findBeltStatus = () => screen.findByRole('summary', { name: 'Timing belt' })

const fillBeltRecord = async (serviceDate) => {
  await pressButton('Add a record')
  await pressButton(/^Date: /)
  await enterText('Date picker', serviceDate)
  await pressButton('Timing belt')
}

const launchWithBeltRecordForm = async (serviceDate = '2020-05-01') => {
  await launchAtCarAction(await createCar(), 'Servicing')
  await fillBeltRecord(serviceDate)
}

describe("What's due", () => {
  it('reads "No record", never "OK", without a history', async () => {
    await launchAtCarAction(await createCar({ transmission: 'auto' }), 'Servicing')

    expect(screen.getAllByRole('summary', { name: 'No record' })).toHaveLength(5)
    expect(screen.queryByText('OK')).not.toBeOnTheScreen()
  })

  it('moves the belt’s due date and mileage when a change is logged', async () => {
    const car = await createCar()
    await createServiceRecord(car, { serviceDate: '2020-05-01', mileage: 50000 })
    await launchAtCarAction(car, 'Servicing')

    await fillBeltRecord('2025-03-10')
    await enterText('Mileage (optional)', '80,000')
    await pressButton('Save')

    expect(await findBeltStatus()).toHaveTextContent(/Due 10 March 2029 or 140,000 miles/)
  })

  it('moves them back when that record is deleted', async () => {
    const car = await createCar()
    await createServiceRecord(car, { serviceDate: '2020-05-01', mileage: 50000 })
    await createServiceRecord(car, { serviceDate: '2025-03-10', mileage: 80000 })
    await launchAtCarAction(car, 'Servicing')

    await pressButton('Edit the record of 10 March 2025')
    await pressButton('Delete record')
    await pressButton('Yes, delete it')

    expect(await findBeltStatus()).toHaveTextContent(/OverdueDue 1 May 2024 or 110,000 miles/)
  })
})

describe('a new record', () => {
  it('shows its garage, cost and receipt in the history', async () => {
    await launchWithBeltRecordForm()

    await enterText('Garage (optional)', 'Sample Garage')
    await enterText('Cost in £ (optional)', '1,250.5')
    await pressButton('Add photos')
    await pressButton('Save')

    expect(screen.getByText('Sample Garage · £1,250.50')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'View receipt 1' })).toBeOnTheScreen()
  })

  it('gets field messages for a future date and a negative cost', async () => {
    await launchWithBeltRecordForm('2099-01-01')

    await enterText('Cost in £ (optional)', '-5')
    await pressButton('Save')

    expect(screen.getByRole('alert', { name: 'The date can’t be in the future.' })).toBeOnTheScreen()
    expect(screen.getByRole('alert', { name: 'The cost can’t be negative.' })).toBeOnTheScreen()
  })

  it('is stored once when Save is retried after a lost response', async () => {
    await launchWithBeltRecordForm()
    dropResponse(/^PUT/)
    await pressButton('Save')

    clearFault()
    await pressButton('Retry')

    expect(screen.getByRole('heading', { name: '1 record' })).toBeOnTheScreen()
    expect(await runSql('select from service_records')).toHaveLength(1)
  })
})

describe('a history', () => {
  const launchAtShareDialog = async () => {
    const car = await createCar({ chassisNo: 'WP0ZZZ92ZKS840001' })
    await createServiceRecord(car, { costPence: 125050 })
    await launchAtCarAction(car, 'Servicing')
    await pressButton('Share as PDF')
  }

  it('is shared without costs or the chassis number', async () => {
    await launchAtShareDialog()

    await pressButton('Share')

    const [, html] = phone.gateways.sharing.sharePdf.mock.lastCall
    expect(html).toContain('Timing belt')
    expect(html).not.toMatch(/£|WP0/)
  })

  it('is shared with costs when the owner includes them', async () => {
    await launchAtShareDialog()

    await pressControl('switch', 'Include costs')
    await pressButton('Share')

    expect(phone.gateways.sharing.sharePdf).toHaveBeenCalledWith(
      'service-history.pdf',
      expect.stringContaining('£1,250.50'),
    )
  })

  it('of 500 records mounts more rows only as it scrolls', async () => {
    const car = await createCar()
    await runSql(
      `insert into service_records (car_id, service_date, work_types, notes)
       select $1, current_date - number, '{other}', 'Sample record ' || number from generate_series(1, 500) as number`,
      [car.id],
    )
    await launchAtCarAction(car, 'Servicing')
    expect(screen.getByRole('heading', { name: '500 records' })).toBeOnTheScreen()
    expect(screen.queryByText('Sample record 20')).not.toBeOnTheScreen()

    await scrollToText('Sample record 20')

    expect(screen.getAllByText(/^Sample record/).length).toBeLessThan(100)
  })
})
