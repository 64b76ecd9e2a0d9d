import {
  browserSupportsWebAuthn,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser'
import type { PasskeyGateway } from '@teledial/mobile/gateways/passkeyGateway'

const handlePromptFailure = (error: Error): null => {
  if (error.name === 'NotAllowedError') {
    return null
  }
  throw error
}

export const browserPasskeyGateway: PasskeyGateway = {
  isSupported: browserSupportsWebAuthn,
  createCredential: (options) =>
    startRegistration({ optionsJSON: options as PublicKeyCredentialCreationOptionsJSON }).catch(handlePromptFailure),
  getCredential: (options) =>
    startAuthentication({ optionsJSON: options as PublicKeyCredentialRequestOptionsJSON }).catch(handlePromptFailure),
}
