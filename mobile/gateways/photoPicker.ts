import { MAX_PHOTO_BYTES, PHOTO_LONG_EDGE_PIXELS } from '@teledial/domain'
import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

/** A resized photo on the device. */
export interface LocalPhoto {
  uri: string
  /** The multipart value to upload. React Native's FormData reads a file from its URI. */
  formPart: Blob | { uri: string; name: string; type: string }
}

export type PhotoRejection = 'permissionDenied' | 'tooLarge' | 'unreadable'

export interface PhotoSelection {
  photos: LocalPhoto[]
  /** Why some or all of the chosen photos are missing from `photos`. */
  rejection?: PhotoRejection
}

export interface PhotoPicker {
  pickPhotos: (maxCount: number) => Promise<PhotoSelection>
}

/** Saves the photo as a JPEG of at most 2000 px. The picker can return HEIC, and can report a width of 0. */
const resizePhoto = async (sourceUri: string): Promise<LocalPhoto> => {
  const context = ImageManipulator.manipulate(sourceUri)
  const original = await context.renderAsync()
  if (Math.max(original.width, original.height) > PHOTO_LONG_EDGE_PIXELS) {
    context.resize({ [original.width >= original.height ? 'width' : 'height']: PHOTO_LONG_EDGE_PIXELS })
  }
  const resized = await context.renderAsync()
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
  // Decoded bitmaps are too large to wait for garbage collection.
  for (const sharedObject of [original, resized, context]) {
    sharedObject.release()
  }
  return { uri, formPart: { uri, name: 'photo.jpg', type: 'image/jpeg' } }
}

export const nativePhotoPicker: PhotoPicker = {
  pickPhotos: async (maxCount) => {
    const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync()
    if (!granted) {
      return { photos: [], rejection: 'permissionDenied' }
    }
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    })

    const selection: PhotoSelection = { photos: [] }
    // Android's fallback document picker ignores selectionLimit.
    for (const asset of assets?.slice(0, maxCount) ?? []) {
      if ((asset.fileSize ?? new File(asset.uri).size) > MAX_PHOTO_BYTES) {
        selection.rejection = 'tooLarge'
        continue
      }
      try {
        selection.photos.push(await resizePhoto(asset.uri))
      } catch {
        selection.rejection = 'unreadable'
      }
    }
    return selection
  },
}
