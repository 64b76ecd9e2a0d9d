import { MAX_PHOTO_BYTES } from '@teledial/domain'
import { File } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import { nativePhotoPicker } from '../../gateways/photoPicker'

jest.mock('expo-file-system', () => ({ File: jest.fn() }))
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
  ImageManipulator: { manipulate: jest.fn() },
}))
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}))

const filesByUri = new Map()
let unreleasedCount

const createSharedObject = (members) => {
  unreleasedCount += 1
  return { ...members, release: () => (unreleasedCount -= 1) }
}

const createImageRef = (sourceUri, { width, height }) =>
  createSharedObject({
    width,
    height,
    saveAsync: async ({ format }) => {
      const uri = `${sourceUri}-saved`
      filesByUri.set(uri, { width, height, format })
      return { uri, width, height }
    },
  })

const createManipulatorContext = (sourceUri) => {
  let image = filesByUri.get(sourceUri)
  return createSharedObject({
    resize: (dimensions) => (image = dimensions),
    renderAsync: async () => {
      if (image.isCorrupt) {
        throw new Error('Loading bitmap failed')
      }
      return createImageRef(sourceUri, image)
    },
  })
}

/** Picks one photo for each of `files`, from a picker that reports neither dimensions nor sizes. */
const pickFiles = (...files) => {
  const assets = files.map(({ mimeType = 'image/jpeg', ...file }, index) => {
    const uri = `file:///cache/${index}`
    filesByUri.set(uri, { width: 4032, height: 3024, size: 3_000_000, ...file })
    return { uri, mimeType, width: 0, height: 0, fileSize: 0 }
  })
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets })
  return nativePhotoPicker.pickPhotos(8)
}

beforeEach(() => {
  unreleasedCount = 0
  File.mockImplementation((uri) => ({ size: filesByUri.get(uri).size }))
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext)
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true })
  ImagePicker.launchImageLibraryAsync.mockReset().mockResolvedValue({ canceled: true, assets: null })
})

it('does not open the library when permission is denied', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false })

  expect(await nativePhotoPicker.pickPhotos(8)).toEqual({ photos: [], rejection: 'permissionDenied' })
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled()
})

it('limits the selection to maxCount', async () => {
  await nativePhotoPicker.pickPhotos(3)

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 3 }))
})

it('returns no photos and no rejection when the user cancels', async () => {
  expect(await nativePhotoPicker.pickPhotos(8)).toEqual({ photos: [] })
})

it.each([
  [4032, 3024, { width: 2000, height: 1500 }],
  [3024, 4032, { width: 1500, height: 2000 }],
  [6000, 4000, { width: 2000, height: 1333 }],
  [800, 600, { width: 800, height: 600 }],
])('saves a photo of %i by %i pixels as %j', async (width, height, expectedDimensions) => {
  const { photos } = await pickFiles({ width, height })

  expect(filesByUri.get(photos[0].uri)).toMatchObject(expectedDimensions)
})

it.each([
  ['image/heic', 'jpeg'],
  ['image/png', 'webp'],
  [null, 'jpeg'],
])('saves a photo of type %s as %s', async (mimeType, expectedFormat) => {
  const { photos } = await pickFiles({ mimeType })

  expect(filesByUri.get(photos[0].uri).format).toBe(expectedFormat)
})

it('describes the saved file as a React Native form part', async () => {
  const { photos } = await pickFiles({})

  expect(photos[0].formPart).toEqual({ uri: 'file:///cache/0-saved', name: 'photo.jpeg', type: 'image/jpeg' })
})

it('accepts a photo of exactly MAX_PHOTO_BYTES', async () => {
  const { photos } = await pickFiles({ size: MAX_PHOTO_BYTES })

  expect(photos).toHaveLength(1)
})

it.each([
  ['tooLarge', { size: MAX_PHOTO_BYTES + 1 }],
  ['unreadable', { isCorrupt: true }],
])('keeps the other photos, in order, when one is %s', async (expectedRejection, file) => {
  expect(await pickFiles({}, file, {})).toMatchObject({
    photos: [{ uri: 'file:///cache/0-saved' }, { uri: 'file:///cache/2-saved' }],
    rejection: expectedRejection,
  })
})

it('releases every decoded image', async () => {
  await pickFiles({}, {})

  expect(unreleasedCount).toBe(0)
})
