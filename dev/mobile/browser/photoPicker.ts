import { type LocalPhoto, nativePhotoPicker, type PhotoPicker } from '@teledial/mobile/gateways/photoPicker'

const attachBlob = async ({ uri }: LocalPhoto): Promise<LocalPhoto> => ({
  uri,
  formPart: await (await fetch(uri)).blob(),
})

/** The production picker, whose Expo modules also run in a browser, with a Blob for the browser's FormData. */
export const browserPhotoPicker: PhotoPicker = {
  pickPhotos: async (maxCount) => {
    const selection = await nativePhotoPicker.pickPhotos(maxCount)
    return { ...selection, photos: await Promise.all(selection.photos.slice(0, maxCount).map(attachBlob)) }
  },
}
