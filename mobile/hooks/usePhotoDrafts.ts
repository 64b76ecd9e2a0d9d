import type { Photo } from '@teledial/domain'
import { randomUUID } from 'expo-crypto'
import { useRef, useState } from 'react'
import { useGateways } from '../context/GatewayContext'
import type { LocalPhoto, PhotoRejection } from '../gateways/photoPicker'
import * as PhotoService from '../services/PhotoService'
import { getErrorMessage, ignoreError } from '../utils/errors'
import { useSingleMutation } from './useSingleMutation'

/** A photo in an editor. For a photo that was already saved, `id` is its storage key and there is no `localPhoto`. */
export interface PhotoDraft {
  id: string
  previewUri: string
  localPhoto?: LocalPhoto
  isUploading?: boolean
  /** The uploaded fraction, from 0 to 1. */
  progress?: number
  errorMessage?: string
}

export interface PhotoDrafts {
  drafts: PhotoDraft[]
  isDirty: boolean
  isFull: boolean
  /** True until the picked photos are resized and have become drafts, so a save now would miss them. */
  isPicking: boolean
  rejection: PhotoRejection | undefined
  pickPhotos: () => void
  removePhoto: (draft: PhotoDraft) => void
  movePhotoEarlier: (draft: PhotoDraft) => void
  /** Waits for running uploads, repeats failed ones, and resolves to the storage keys in order. */
  completeUploads: () => Promise<string[]>
}

/** Holds an editor's photos, and uploads each as soon as it is added. */
export const usePhotoDrafts = (maxCount: number, savedPhotos: Photo[] = []): PhotoDrafts => {
  const { photoPicker } = useGateways()
  const [initialDrafts] = useState(() =>
    savedPhotos.map((photo): PhotoDraft => ({ id: photo.storageKey, previewUri: photo.thumbnailUrl })),
  )
  const [drafts, setDrafts] = useState(initialDrafts)
  const uploadsRef = useRef(new Map<string, Promise<string>>())

  const runUpload = async (id: string, localPhoto: LocalPhoto): Promise<string> => {
    const updateDraft = (changes: Partial<PhotoDraft>): void =>
      setDrafts((current) => current.map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)))

    updateDraft({ isUploading: true, progress: 0, errorMessage: undefined })
    try {
      return await PhotoService.uploadPhoto(localPhoto, (progress) => updateDraft({ progress }))
    } catch (error) {
      uploadsRef.current.delete(id)
      updateDraft({ errorMessage: getErrorMessage(error) })
      throw error
    } finally {
      updateDraft({ isUploading: false })
    }
  }

  const getStorageKey = async ({ id, localPhoto }: PhotoDraft): Promise<string> => {
    if (!localPhoto) {
      return id
    }
    const upload = uploadsRef.current.get(id) ?? runUpload(id, localPhoto)
    uploadsRef.current.set(id, upload)
    return upload
  }

  const picking = useSingleMutation({
    mutationFn: () => photoPicker.pickPhotos(maxCount - drafts.length),
    onSuccess: ({ photos }) => {
      const newDrafts = photos.map((localPhoto) => ({ id: randomUUID(), previewUri: localPhoto.uri, localPhoto }))
      setDrafts((current) => [...current, ...newDrafts])
      // Each draft shows its own failure.
      Promise.all(newDrafts.map(getStorageKey)).catch(ignoreError)
    },
  })

  return {
    drafts,
    isDirty: drafts.length !== initialDrafts.length || drafts.some((draft, index) => draft !== initialDrafts[index]),
    isFull: drafts.length >= maxCount,
    isPicking: picking.isPending,
    rejection: picking.data?.rejection,
    pickPhotos: picking.runMutation,
    removePhoto: ({ id }) => setDrafts((current) => current.filter((draft) => draft.id !== id)),
    movePhotoEarlier: ({ id }) =>
      setDrafts((current) => {
        const index = current.findIndex((draft) => draft.id === id)
        const reordered = [...current]
        reordered.splice(Math.max(index - 1, 0), 0, ...reordered.splice(index, 1))
        return reordered
      }),
    completeUploads: () => Promise.all(drafts.map(getStorageKey)),
  }
}
