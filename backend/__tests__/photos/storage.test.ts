import { runSql } from '../support/database'
import { createCar, createMember, createServiceRecord, createUpload } from '../support/factories'
import { createImage } from '../support/images'
import { runJob, runQueuedJobs } from '../support/jobs'
import { deleteCar, fetchMedia, listPhotoFiles, updateCar, uploadPhoto } from '../support/requests'
import { api, context } from '../support/testServer'

afterEach(() => jest.restoreAllMocks())

const runCleanupAfter = async (age) => {
  await runSql('update uploads set created_at = created_at - $1::interval', [age])
  await runSql('select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())')
  await runJob('deleteUnattachedUploads')
  await runQueuedJobs()
}

describe('GET /media', () => {
  it('serves a public photo that only a private cache may store', async () => {
    const car = await createCar({ photoCount: 1 })

    const response = await fetchMedia(car.photos[0].thumbnailUrl)

    expect(response.headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': expect.stringMatching(/^private/),
    })
  })

  it('returns 404 to another member for an unattached upload', async () => {
    const photo = await createUpload(await createMember())

    expect((await fetchMedia(photo.url, await createMember())).status).toBe(404)
  })

  it.each(['original.jpg', '..%2Flarge.jpg'])('returns 404 for the rendition name %s', async (renditionName) => {
    const car = await createCar({ photoCount: 1 })

    expect((await api.get(`/media/${car.photos[0].storageKey}/${renditionName}`)).status).toBe(404)
  })

  it('returns an uncacheable NOT_FOUND when the file is missing from the disk', async () => {
    const [photo] = (await createCar({ photoCount: 1 })).photos
    await context.photoStorage.deleteFiles(photo.storageKey)

    const response = await fetchMedia(photo.url)

    expect(response).toMatchObject({ status: 404, headers: { 'cache-control': 'no-store' } })
    expect(response.body.code).toBe('NOT_FOUND')
  })
})

describe('photo files', () => {
  it('are deleted when the photo is removed from its car', async () => {
    const car = await createCar({ photoCount: 2 })
    const [removedPhoto, keptPhoto] = car.photos

    await updateCar(car, { photoStorageKeys: [keptPhoto.storageKey] })
    await runQueuedJobs()

    expect(await listPhotoFiles(removedPhoto)).toEqual([])
    expect(await listPhotoFiles(keptPhoto)).toHaveLength(3)
  })

  it('are deleted with their car, receipts included', async () => {
    const car = await createCar({ photoCount: 1 })
    const record = await createServiceRecord(car)

    await deleteCar(car)
    await runQueuedJobs()

    expect(await listPhotoFiles(car.photos[0])).toEqual([])
    expect(await listPhotoFiles(record.receipts[0])).toEqual([])
  })

  it('are deleted after an upload that failed with 503 while writing them', async () => {
    const { saveFiles } = context.photoStorage
    const saveFilesSpy = jest.spyOn(context.photoStorage, 'saveFiles').mockImplementation(async (storageKey, files) => {
      await saveFiles(storageKey, files)
      throw new Error('ENOSPC: no space left on device')
    })
    await uploadPhoto(await createMember(), await createImage().jpeg().toBuffer()).expect(503)

    await runCleanupAfter('1 hour')

    const [storageKey] = saveFilesSpy.mock.lastCall
    expect(await listPhotoFiles({ storageKey })).toEqual([])
  })
})

describe('the deleteUnattachedUploads job', () => {
  it.each([
    ['22 hours', 3],
    ['26 hours', 0],
  ])('leaves an unattached upload aged %s with %i files', async (age, expectedFileCount) => {
    const photo = await createUpload(await createMember())

    await runCleanupAfter(age)

    expect(await listPhotoFiles(photo)).toHaveLength(expectedFileCount)
  })

  it('keeps the photos of a car', async () => {
    const car = await createCar({ photoCount: 1 })

    await runCleanupAfter('2 days')

    expect((await fetchMedia(car.photos[0].url)).status).toBe(200)
  })

  it('keeps receipts', async () => {
    const car = await createCar()
    const record = await createServiceRecord(car)

    await runCleanupAfter('2 days')

    expect((await fetchMedia(record.receipts[0].url, car.owner)).status).toBe(200)
  })
})
