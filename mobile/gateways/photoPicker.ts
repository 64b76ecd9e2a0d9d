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

const COMPRESSION_QUALITY = 0.85
// Android writes transparent pixels to a JPEG as black. WebP keeps them, and the backend puts them on white.
const MIME_TYPES_WITH_ALPHA = ['image/png', 'image/webp', 'image/gif']

/** Saves the photo upright, at most 2000 px on its long edge, in a format that the backend accepts. */
const resizePhoto = async ({ uri: sourceUri, mimeType = '' }: ImagePicker.ImagePickerAsset): Promise<LocalPhoto> => {
  const context = ImageManipulator.manipulate(sourceUri)
  // The picker can report a width of 0, so the decoded image is measured instead.
  const original = await context.renderAsync()
  const scale = Math.min(1, PHOTO_LONG_EDGE_PIXELS / Math.max(original.width, original.height))
  // Given one dimension, iOS does not round the other, and leaves the last row of pixels partly unpainted.
  context.resize({ width: Math.round(original.width * scale), height: Math.round(original.height * scale) })
  const resized = await context.renderAsync()

  const format = MIME_TYPES_WITH_ALPHA.includes(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG
  const { uri } = await resized.saveAsync({ format, compress: COMPRESSION_QUALITY })
  // Decoded bitmaps are too large to wait for garbage collection.
  for (const sharedObject of [original, resized, context]) {
    sharedObject.release()
  }
  return { uri, formPart: { uri, name: `photo.${format}`, type: `image/${format}` } }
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
    for (const asset of assets ?? []) {
      // asset.fileSize can be missing or 0. The picker's file is an exact copy of the original.
      if ((asset.fileSize || new File(asset.uri).size) > MAX_PHOTO_BYTES) {
        selection.rejection = 'tooLarge'
        continue
      }
      try {
        selection.photos.push(await resizePhoto(asset))
      } catch {
        selection.rejection = 'unreadable'
      }
    }
    return selection
  },
}
