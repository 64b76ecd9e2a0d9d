import { MAX_PHOTO_BYTES } from '@teledial/domain'
import sharp from 'sharp'
import { consumePoints, createMember } from '../support/factories'
import { createImage, measureColourDistance } from '../support/images'
import { fetchMedia, uploadPhoto } from '../support/requests'
import { api } from '../support/testServer'

const MAX_COLOUR_DISTANCE = 4
const RED = [200, 23, 30]
const WHITE = [255, 255, 255]
const GREY = [128, 128, 128]

let member

beforeEach(async () => {
  member = await createMember()
})

const uploadImage = async (image) => uploadPhoto(member, await image.toBuffer())

const fetchRendition = async (image, urlField = 'url') => {
  const { body: photo } = await uploadImage(image)
  return (await fetchMedia(photo[urlField], member).expect(200)).body
}

const buildPhotoRefusal = (status, code) => ({ status, body: { code, fieldErrors: { photo: expect.any(String) } } })

describe('an accepted upload', () => {
  it.each(['jpeg', 'png', 'webp'])('is recognized as %s by its content', async (format) => {
    const response = await uploadImage(createImage({ width: 30, height: 20 }).toFormat(format))

    const baseUrl = `https://teledial.example/media/${response.body.storageKey}`
    expect(response.status).toBe(201)
    expect(response.body).toEqual({
      storageKey: expect.any(String),
      url: `${baseUrl}/large.jpg`,
      mediumUrl: `${baseUrl}/medium.webp`,
      thumbnailUrl: `${baseUrl}/thumbnail.webp`,
      width: 30,
      height: 20,
    })
  })

  it.each([
    ['url', { format: 'jpeg', width: 2000, height: 200 }],
    ['mediumUrl', { format: 'webp', width: 1080, height: 108 }],
    ['thumbnailUrl', { format: 'webp', width: 480, height: 48 }],
  ])('is served at %s as %j', async (urlField, expectedMetadata) => {
    const content = await fetchRendition(createImage({ width: 3000, height: 300 }).jpeg(), urlField)

    expect(await sharp(content).metadata()).toMatchObject(expectedMetadata)
  })

  it('keeps at least one pixel on its short edge', async () => {
    const response = await uploadImage(createImage({ width: 1, height: 9000 }).png())

    expect(response.body).toMatchObject({ width: 1, height: 2000 })
  })

  it('is turned upright', async () => {
    const response = await uploadImage(createImage({ width: 30, height: 20 }).withMetadata({ orientation: 6 }).jpeg())

    expect(response.body).toMatchObject({ width: 20, height: 30 })
  })

  it.each(['url', 'mediumUrl', 'thumbnailUrl'])('has no metadata at %s', async (urlField) => {
    const image = createImage()
      .withExif({ IFD0: { Artist: 'Jo Bloggs' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 21/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Jo Bloggs</x:xmpmeta>')
      .withIccProfile('p3')

    const content = await fetchRendition(image.jpeg(), urlField)

    const { exif, xmp, icc, iptc } = await sharp(content).metadata()
    expect({ exif, xmp, icc, iptc }).toEqual({})
  })

  it.each([
    ['transparent', createImage({ channels: 4, background: '#00000000' }).png(), WHITE],
    ['16-bit transparent', createImage({ channels: 4, background: '#00000000' }).toColourspace('rgb16').png(), WHITE],
    ['greyscale', createImage({ background: '#808080' }).toColourspace('b-w').jpeg(), GREY],
    ['CMYK', createImage({ background: 'white' }).toColourspace('cmyk').jpeg(), WHITE],
    ['Display P3', createImage().withIccProfile('p3').png(), RED],
    ['16-bit with a profile', createImage().toColourspace('rgb16').withIccProfile('p3').png(), RED],
  ])('is converted from %s to sRGB on white', async (_name, image, expectedRgb) => {
    const content = await fetchRendition(image)

    expect(await measureColourDistance(content, expectedRgb)).toBeLessThanOrEqual(MAX_COLOUR_DISTANCE)
  })

  it('may have exactly 10 MB', async () => {
    const content = Buffer.concat([await createImage().jpeg().toBuffer()], MAX_PHOTO_BYTES)

    expect((await uploadPhoto(member, content)).status).toBe(201)
  })
})

describe('POST /api/photos', () => {
  it.each([
    ['an empty file', ''],
    ['text', 'not a photo'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>'],
    ['a JPEG signature alone', '\xFF\xD8\xFF'],
  ])('refuses %s', async (_name, content) => {
    const response = await uploadPhoto(member, Buffer.from(content, 'latin1'))

    expect(response).toMatchObject(buildPhotoRefusal(400, 'PHOTO_UNREADABLE'))
  })

  it.each(['gif', 'tiff', 'avif'])('refuses the format %s', async (format) => {
    const response = await uploadImage(createImage().toFormat(format))

    expect(response).toMatchObject(buildPhotoRefusal(400, 'PHOTO_UNREADABLE'))
  })

  it.each(['jpeg', 'png', 'webp'])('refuses a truncated %s', async (format) => {
    const content = await createImage({ width: 800, height: 600 }).toFormat(format).toBuffer()

    const response = await uploadPhoto(member, content.subarray(0, content.length / 2))

    expect(response).toMatchObject(buildPhotoRefusal(400, 'PHOTO_UNREADABLE'))
  })

  it('refuses a file over 10 MB', async () => {
    const response = await uploadPhoto(member, Buffer.alloc(MAX_PHOTO_BYTES + 1))

    expect(response).toMatchObject(buildPhotoRefusal(413, 'PHOTO_TOO_LARGE'))
  })

  it('refuses an image over 50 megapixels', async () => {
    const response = await uploadImage(createImage({ width: 10_000, height: 5001 }).jpeg({ optimiseCoding: false }))

    expect(response).toMatchObject(buildPhotoRefusal(413, 'PHOTO_TOO_MANY_PIXELS'))
  })

  it('refuses a file in another field', async () => {
    const response = await api.post('/api/photos').set(member.authHeader).attach('file', Buffer.from('x'), 'photo.jpg')

    expect(response).toMatchObject(buildPhotoRefusal(400, 'PHOTO_MISSING'))
  })

  it.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=b', '--b\r\nbroken header\r\n\r\nx\r\n--b--'],
    ['multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nx'],
    ['multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name=""\r\n\r\nx\r\n--b--'],
  ])('refuses the %s body %j', async (contentType, body) => {
    const response = await api.post('/api/photos').set(member.authHeader).type(contentType).send(body)

    expect(response).toMatchObject(buildPhotoRefusal(400, 'PHOTO_MISSING'))
  })

  it('returns 429 for the 201st upload in an hour', async () => {
    const content = await createImage().jpeg().toBuffer()
    await consumePoints('UPLOAD_LIMIT', member.id, 199)
    await uploadPhoto(member, content).expect(201)

    const response = await uploadPhoto(member, content)

    expect(response).toMatchObject({ status: 429, body: { code: 'UPLOAD_LIMIT' } })
  })
})
