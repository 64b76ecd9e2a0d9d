import { rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { RENDITION_NAMES, type RenditionName } from '../utils/renditions'

export interface PhotoStorage {
  saveFiles: (storageKey: string, files: Record<RenditionName, Buffer>) => Promise<void>
  deleteFiles: (storageKey: string) => Promise<void>
  getFilePath: (storageKey: string, name: RenditionName) => string
}

/** Creates storage that keeps each rendition as `<storageKey>-<name>` in `mediaDirectory`. */
export const createDiskPhotoStorage = (mediaDirectory: string): PhotoStorage => {
  const getFilePath = (storageKey: string, name: RenditionName): string =>
    path.join(mediaDirectory, `${storageKey}-${name}`)

  return {
    getFilePath,
    saveFiles: async (storageKey, files) => {
      await Promise.all(
        RENDITION_NAMES.map((name) => writeFile(getFilePath(storageKey, name), files[name], { flush: true })),
      )
    },
    deleteFiles: async (storageKey) => {
      await Promise.all(RENDITION_NAMES.map((name) => rm(getFilePath(storageKey, name), { force: true })))
    },
  }
}
