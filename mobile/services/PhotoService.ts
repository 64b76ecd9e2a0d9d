import type { Photo } from '@teledial/domain'
import createLimiter from 'p-limit'
import type { LocalPhoto } from '../gateways/photoPicker'
import { apiClient } from './apiClient'

// Parallel uploads would share a slow connection and all time out.
const runExclusively = createLimiter(1)

/** Uploads a photo, reporting its progress from 0 to 1, and returns its storage key. */
export const uploadPhoto = ({ formPart }: LocalPhoto, onProgress: (progress: number) => void): Promise<string> =>
  runExclusively(async () => {
    const formData = new FormData()
    formData.append('photo', formPart as Blob)
    const { data: photo } = await apiClient.postForm<Photo>('/photos', formData, {
      onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
    })
    return photo.storageKey
  })
