import { setImmediate as flushWrites } from 'node:timers/promises'
import AsyncStorage from '@react-native-async-storage/async-storage'
import * as articleBodyCache from '../../services/cache/articleBodyCache'
import * as cacheStorage from '../../services/cache/cacheStorage'
import { persistQueries, restoreQueries } from '../../services/cache/queryPersistence'
import { queryClient } from '../../services/queryClient'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('../support/fakeAsyncStorage').createFakeAsyncStorage(),
)
jest.mock('../../utils/toasts', () => ({}))

afterEach(async () => {
  jest.restoreAllMocks()
  queryClient.clear()
  await AsyncStorage.clear()
})

describe('cacheStorage', () => {
  it.each([
    ['is not JSON', '{'],
    ['is too large for Android to read', JSON.stringify('x'.repeat(2_500_000))],
  ])('reads a value that %s as missing', async (_description, storedValue) => {
    await AsyncStorage.setItem('key', storedValue)

    expect(await cacheStorage.readValue('key')).toBeUndefined()
  })

  it.each([
    ['ASCII', 'x'.repeat(2_100_000)],
    ['three-byte', '’'.repeat(700_000)],
  ])('keeps the previous value instead of 2.1 MB of %s characters', async (_description, value) => {
    await cacheStorage.writeValue('key', 'previous')

    await cacheStorage.writeValue('key', value)

    expect(await cacheStorage.readValue('key')).toBe('previous')
  })

  it('ignores a write to full storage', async () => {
    await AsyncStorage.setItem('filler', 'x'.repeat(6_000_000))

    await cacheStorage.writeValue('key', 'x'.repeat(500_000))

    expect(await cacheStorage.listKeys('')).toEqual(['filler'])
  })
})

describe('articleBodyCache', () => {
  const buildArticle = (id, fields = {}) => ({ id, bodyHash: 'first', bodyByteCount: 100, ...fields })
  const fetchBody = async ({ id, bodyHash }) => `${bodyHash} body of ${id}`
  const readBodies = (articles) => Promise.all(articles.map(articleBodyCache.readAnyBody))

  it('downloads only the bodies that it lacks', async () => {
    const fetchSpy = jest.fn(fetchBody)
    await articleBodyCache.storeBodies([buildArticle('1')], fetchBody)

    await articleBodyCache.storeBodies([buildArticle('1'), buildArticle('2')], fetchSpy)

    expect(fetchSpy.mock.calls).toEqual([[buildArticle('2')]])
  })

  it('skips a body that exceeds the remaining budget', async () => {
    const articles = [
      buildArticle('1', { bodyByteCount: 1_400_000 }),
      buildArticle('2', { bodyByteCount: 1_400_000 }),
      buildArticle('3'),
    ]

    await articleBodyCache.storeBodies(articles, fetchBody)

    expect(await readBodies(articles)).toEqual(['first body of 1', undefined, 'first body of 3'])
  })

  it('removes the body of an article that is no longer listed', async () => {
    const articles = [buildArticle('1'), buildArticle('10')]
    await articleBodyCache.storeBodies(articles, fetchBody)

    await articleBodyCache.storeBodies(articles.slice(0, 1), fetchBody)

    expect(await readBodies(articles)).toEqual(['first body of 1', undefined])
  })

  it('replaces a revised body', async () => {
    const revisedArticle = buildArticle('1', { bodyHash: 'second' })
    await articleBodyCache.storeBodies([buildArticle('1')], fetchBody)

    await articleBodyCache.storeBodies([revisedArticle], fetchBody)

    expect(await articleBodyCache.readCurrentBody(revisedArticle)).toBe('second body of 1')
    expect(await AsyncStorage.getAllKeys()).toHaveLength(1)
  })

  it('keeps an outdated body when its revision cannot be downloaded', async () => {
    const revisedArticle = buildArticle('1', { bodyHash: 'second' })
    await articleBodyCache.storeBodies([buildArticle('1')], fetchBody)

    const download = articleBodyCache.storeBodies([revisedArticle], () => Promise.reject(new Error('Network Error')))

    await expect(download).rejects.toThrow('Network Error')
    expect(await readBodies([revisedArticle])).toEqual(['first body of 1'])
  })
})

describe('queryPersistence', () => {
  /** Persists the changes that `changeQueries` makes, and then restores them into an empty query cache. */
  const persistAndRestore = async (changeQueries) => {
    const stopPersisting = persistQueries()
    await changeQueries()
    await flushWrites()
    stopPersisting()
    queryClient.clear()
    await restoreQueries()
  }

  it('restores data of any age with the time at which it was fetched', async () => {
    await persistAndRestore(() => queryClient.setQueryData(['events'], ['event'], { updatedAt: 1 }))

    expect(queryClient.getQueryState(['events'])).toMatchObject({ data: ['event'], dataUpdatedAt: 1 })
  })

  it('stores only the first page of the gallery', async () => {
    await persistAndRestore(() =>
      queryClient.setQueryData(['gallery'], { pages: ['first', 'second'], pageParams: [null, 'cursor'] }),
    )

    expect(queryClient.getQueryData(['gallery'])).toEqual({ pages: ['first'], pageParams: [null] })
  })

  it('stores only the 40 most recently opened cars', async () => {
    await persistAndRestore(() => {
      for (let carNumber = 1; carNumber <= 41; carNumber++) {
        queryClient.setQueryData(['carDetail', carNumber], 'car', { updatedAt: carNumber })
      }
    })

    expect(queryClient.getQueriesData({ queryKey: ['carDetail'] })).toHaveLength(40)
    expect(queryClient.getQueryData(['carDetail', 1])).toBeUndefined()
  })

  it('restores the other queries when one is corrupt', async () => {
    await AsyncStorage.setItem('query:v1:["models"]', '{')

    await persistAndRestore(() => queryClient.setQueryData(['events'], ['event']))

    expect(queryClient.getQueriesData({})).toEqual([[['events'], ['event']]])
  })
})
