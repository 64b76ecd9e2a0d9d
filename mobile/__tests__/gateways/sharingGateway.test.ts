import * as Sharing from 'expo-sharing'
import { Share } from 'react-native'
import { deleteExportedFiles, nativeSharingGateway } from '../../gateways/sharingGateway'

const mockContentsByUri = new Map()
const mockDirectoryUris = new Set()

jest.mock('expo-file-system', () => {
  const assert = jest.requireActual('node:assert')

  class Directory {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`
    }
    get exists() {
      return mockDirectoryUris.has(this.uri)
    }
    create(options) {
      assert(options?.idempotent || !this.exists, 'directory already exists')
      mockDirectoryUris.add(this.uri)
    }
    delete() {
      assert(mockDirectoryUris.delete(this.uri), 'path does not exist')
      const childUris = [...mockContentsByUri.keys()].filter((uri) => uri.startsWith(this.uri))
      childUris.forEach((uri) => mockContentsByUri.delete(uri))
    }
  }

  class File {
    constructor(parentOrUri, name) {
      this.parent = parentOrUri
      this.uri = name ? `${parentOrUri.uri}/${name}` : parentOrUri
    }
    write(content) {
      assert(this.parent.exists, 'parent directory does not exist')
      mockContentsByUri.set(this.uri, content)
    }
    async move(destination, options) {
      assert(options?.overwrite || !mockContentsByUri.has(destination.uri), 'destination already exists')
      destination.write(mockContentsByUri.get(this.uri))
      mockContentsByUri.delete(this.uri)
    }
  }

  return { Directory, File, Paths: { cache: { uri: 'file:///cache' } } }
})
jest.mock('expo-print', () => ({
  printToFileAsync: async ({ html }) => {
    const uri = 'file:///cache/Print/random.pdf'
    mockContentsByUri.set(uri, `PDF of ${html}`)
    return { uri, numberOfPages: 1 }
  },
}))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

/** Reads the file after `shareAsync` has resolved, as a receiving app on Android can. */
const readSharedFile = () => {
  const [uri, { mimeType }] = Sharing.shareAsync.mock.lastCall
  return { name: uri.split('/').pop(), mimeType, content: mockContentsByUri.get(uri) }
}

beforeEach(() => {
  mockContentsByUri.clear()
  mockDirectoryUris.clear()
})

it('shares text through the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction })

  await nativeSharingGateway.shareText('Viewing notes')

  expect(Share.share).toHaveBeenCalledWith({ message: 'Viewing notes' })
})

it('shares JSON as a named file', async () => {
  await nativeSharingGateway.shareJson('data.json', '{}')

  expect(readSharedFile()).toEqual({ name: 'data.json', mimeType: 'application/json', content: '{}' })
})

it('shares HTML as a named PDF', async () => {
  await nativeSharingGateway.sharePdf('history.pdf', 'records')

  expect(readSharedFile()).toEqual({ name: 'history.pdf', mimeType: 'application/pdf', content: 'PDF of records' })
})

it('replaces an earlier PDF of the same name', async () => {
  await nativeSharingGateway.sharePdf('history.pdf', 'records with costs')

  await nativeSharingGateway.sharePdf('history.pdf', 'records')

  expect(readSharedFile().content).toBe('PDF of records')
})

describe('deleteExportedFiles', () => {
  it('leaves no shared file in the cache', async () => {
    await nativeSharingGateway.shareJson('data.json', '{}')
    await nativeSharingGateway.sharePdf('history.pdf', 'records')

    await deleteExportedFiles()

    expect(mockContentsByUri.size).toBe(0)
  })

  it('succeeds when nothing has been shared', async () => {
    await expect(deleteExportedFiles()).resolves.toBeUndefined()
  })
})
