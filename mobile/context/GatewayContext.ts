import { createContext, useContext } from 'react'
import type { Gateways } from '../gateways/types'

export const GatewayContext = createContext<Gateways | null>(null)

/** Returns the gateways that the entry point passed to `App`. */
export const useGateways = (): Gateways => {
  const gateways = useContext(GatewayContext)
  if (!gateways) {
    throw new Error('useGateways must be called below GatewayContext')
  }
  return gateways
}
