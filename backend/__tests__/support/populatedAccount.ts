import {
  createActiveListing,
  createCar,
  createEvent,
  createServiceRecord,
  createSubscriber,
  createUpload,
} from './factories'
import { runJob } from './jobs'
import { createPasskey } from './passkeys'
import { blockMember, fetchPushMessages, reportCar } from './requests'

/** Creates a member with one of everything, who has reported and blocked a member who did the same in return. */
export const createPopulatedAccount = async () => {
  const member = await createSubscriber()
  const listing = await createActiveListing({ owner: member, chassisNo: 'WP0ZZZ92ZKS840001' })
  const { car } = listing
  const record = await createServiceRecord(car)
  const photos = [...car.photos, ...record.receipts, await createUpload(member)]
  const passkey = await createPasskey(member)

  const otherCar = await createCar()
  await reportCar(member, otherCar).expect(201)
  await reportCar(otherCar.owner, car).expect(201)
  await blockMember(member, otherCar.owner).expect(204)
  await blockMember(otherCar.owner, member).expect(204)

  await createEvent()
  await runJob('notifyNewEvents')
  const [message] = await fetchPushMessages(member)
  return { member, car, listing, record, photos, passkey, otherCar, message }
}
