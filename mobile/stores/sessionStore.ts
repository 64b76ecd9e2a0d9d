import { create } from 'zustand'

interface SessionState {
  token: string | null
}

export const useSessionStore = create<SessionState>(() => ({ token: null }))

/** Returns whether the app has a session token. */
export const useIsSignedIn = (): boolean => useSessionStore((state) => state.token !== null)

/** Starts a session with `token`, or ends it when null. */
export const setSessionToken = (token: string | null): void => useSessionStore.setState({ token })
