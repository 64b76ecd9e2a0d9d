import { useQuery } from '@tanstack/react-query'
import type { Profile } from '@teledial/domain'
import * as ProfileService from '../services/ProfileService'
import { useIsSignedIn } from '../stores/sessionStore'

/** Returns the signed-in member's profile, or undefined for a visitor. */
export const useProfile = (): Profile | undefined => {
  const isSignedIn = useIsSignedIn()
  const { data: profile } = useQuery({ ...ProfileService.profileQuery, enabled: isSignedIn })
  return isSignedIn ? profile : undefined
}
