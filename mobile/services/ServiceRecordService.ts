import type { UseQueryOptions } from '@tanstack/react-query'
import type { ServiceRecord, ServiceRecordInput } from '@teledial/domain'
import { apiClient, fetchItems } from './apiClient'
import { QUERY_KEYS, updateCachedData } from './queryClient'

const getRecordsPath = (carId: string): string => `/me/cars/${carId}/service-records`

/** Builds the query for a car's service history, most recent work first. */
export const buildRecordsQuery = (carId: string): UseQueryOptions<ServiceRecord[]> => ({
  queryKey: [...QUERY_KEYS.member, 'serviceRecords', carId],
  queryFn: () => fetchItems<ServiceRecord>(getRecordsPath(carId)),
})

/** Creates or replaces the record `recordId`. */
export const saveRecord = async (carId: string, recordId: string, input: ServiceRecordInput): Promise<void> => {
  const { data: savedRecord } = await apiClient.put<ServiceRecord>(`${getRecordsPath(carId)}/${recordId}`, input)
  await updateCachedData<ServiceRecord[]>(buildRecordsQuery(carId).queryKey, (records) =>
    [savedRecord, ...records.filter(({ id }) => id !== recordId)].sort((first, second) =>
      second.serviceDate.localeCompare(first.serviceDate),
    ),
  )
}

/** Deletes a record with its receipts. */
export const deleteRecord = async (carId: string, recordId: string): Promise<void> => {
  await apiClient.delete(`${getRecordsPath(carId)}/${recordId}`)
  await updateCachedData<ServiceRecord[]>(buildRecordsQuery(carId).queryKey, (records) =>
    records.filter(({ id }) => id !== recordId),
  )
}
