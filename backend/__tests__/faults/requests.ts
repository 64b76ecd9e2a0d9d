import { createImage } from '../support/images'
import { fetchPushMessages } from '../support/requests'

export const publishListing = (server, listing) =>
  server.api.post(`/api/listings/${listing.id}/publish`).set(listing.owner.authHeader)

export const uploadPhoto = async (server, member, content?) => {
  content ??= await createImage({ width: 600, height: 400 }).jpeg().toBuffer()
  return server.api.post('/api/photos').set(member.authHeader).attach('photo', content, 'photo.jpg')
}

/** Counts the pending messages that tell `subscriber` about `listing`. */
export const countNotifications = async (subscriber, listing) =>
  (await fetchPushMessages(subscriber)).filter((message) => message.data.listingId === listing.id).length
