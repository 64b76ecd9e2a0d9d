import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios'
import type { z } from 'zod'
import { describeError } from '../utils/errors'
import { describeZodError } from './clubSiteParsing'

/** The number of items that a provider requests per page. */
export const PAGE_SIZE = 50
const MAX_PAGE_COUNT = 100
const MAX_RESPONSE_BYTES = 20_000_000

interface Page<Item> {
  items: Item[]
  pageCount: number
}

interface ListRequest<Item> {
  /** Identifies the list in error messages. */
  resource: string
  /** Builds the request for a page, counted from 1. Its `url` is relative to the site's root. */
  buildRequest: (pageNumber: number) => AxiosRequestConfig
  /** Parses a response's `data` and `headers`. */
  pageSchema: z.ZodType<Page<Item>>
}

export interface ClubSiteClient {
  siteUrl: string
  /** Fetches the items of every page; the error of a failed page names the page and the cause. */
  fetchList: <Item>(list: ListRequest<Item>) => Promise<Item[]>
}

const describeRequestError = (error: unknown, requestTimeoutMs: number): string => {
  if (isCancel(error)) {
    return `timed out after ${requestTimeoutMs} ms`
  }
  const status = isAxiosError(error) ? error.response?.status : undefined
  return status && status !== 200 ? `status=${status}` : describeError(error)
}

/** Creates an HTTP client for the paginated JSON lists of the site at `rootUrl`. */
export const createClubSiteClient = (rootUrl: string, requestTimeoutMs: number): ClubSiteClient => {
  const siteUrl = rootUrl.endsWith('/') ? rootUrl : `${rootUrl}/`
  const httpClient = axios.create({
    baseURL: siteUrl,
    headers: { 'User-Agent': 'Teledial' },
    maxContentLength: MAX_RESPONSE_BYTES,
    validateStatus: (status) => status === 200,
  })

  const fetchPage = async <Item>(list: ListRequest<Item>, pageNumber: number): Promise<Page<Item>> => {
    // The signal limits the whole request, whereas axios's `timeout` option restarts with each chunk of the body.
    const signal = AbortSignal.timeout(requestTimeoutMs)
    const response = await httpClient.request({ ...list.buildRequest(pageNumber), signal })

    const { data: page, error } = list.pageSchema.safeParse(response)
    if (error) {
      throw new Error(`invalid response (${describeZodError(error)}), contentType=${response.headers['content-type']}`)
    }
    if (page.pageCount > MAX_PAGE_COUNT) {
      throw new Error(`pageCount=${page.pageCount} exceeds the limit of ${MAX_PAGE_COUNT}`)
    }
    if (pageNumber > 1 && page.pageCount < pageNumber) {
      throw new Error(`pageCount decreased to ${page.pageCount} between requests`)
    }
    return page
  }

  const fetchList = async <Item>(list: ListRequest<Item>, pageNumber: number = 1): Promise<Item[]> => {
    const { items, pageCount } = await fetchPage(list, pageNumber).catch((error: unknown) => {
      throw new Error(`resource=${list.resource}, page=${pageNumber}, ${describeRequestError(error, requestTimeoutMs)}`)
    })
    return pageNumber < pageCount ? items.concat(await fetchList(list, pageNumber + 1)) : items
  }

  return { siteUrl, fetchList }
}
