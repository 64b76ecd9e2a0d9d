import type { AppContext } from '@teledial/backend/src/context'
import { serviceRecords } from '@teledial/backend/src/models/ServiceRecord'
import { ISO_DATE_FORMAT, type OwnCar, type WorkType } from '@teledial/domain'
import moment from 'moment'

const MILES_PER_MONTH = 250

const SAMPLE_RECORDS: { monthsAgo: number; workTypes: WorkType[]; costPence: number }[] = [
  { monthsAgo: 3, workTypes: ['oilChange', 'mot'], costPence: 31_450 },
  { monthsAgo: 26, workTypes: ['brakeFluid', 'brakes'], costPence: 58_000 },
  { monthsAgo: 30, workTypes: ['timingBelt', 'waterPump'], costPence: 132_500 },
]

/** Gives a car a short service history in which the brake fluid is overdue. */
export const createSampleHistory = async ({ db }: AppContext, car: OwnCar): Promise<void> => {
  const rows = SAMPLE_RECORDS.map(({ monthsAgo, ...record }) => ({
    ...record,
    carId: car.id,
    serviceDate: moment().subtract(monthsAgo, 'months').format(ISO_DATE_FORMAT),
    mileage: car.mileage && car.mileage - monthsAgo * MILES_PER_MONTH,
    garageName: 'Sample Garage',
  }))
  await db.insert(serviceRecords).values(rows)
}
