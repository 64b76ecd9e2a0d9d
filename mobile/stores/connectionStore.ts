import { create } from 'zustand'

interface ConnectionState {
  hasNetwork: boolean
  /** False from a request that got no response until the next one that does. */
  isApiReachable: boolean
}

export const useConnectionStore = create<ConnectionState>(() => ({ hasNetwork: true, isApiReachable: true }))

/** Records a response from the API, which proves that there is a network whatever NetInfo last reported. */
export const recordApiResponse = (): void => useConnectionStore.setState({ hasNetwork: true, isApiReachable: true })

/** Returns whether the phone has no network or cannot reach the API. */
export const useIsOffline = (): boolean => useConnectionStore((state) => !state.hasNetwork || !state.isApiReachable)
