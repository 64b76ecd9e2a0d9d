import { Passkey, type PasskeyCreateRequest, type PasskeyError, type PasskeyGetRequest } from 'react-native-passkey'
import { type TextKey, translateText } from '../lang/i18n'
import { UserFacingError } from '../utils/errors'

/** Takes the server's WebAuthn options and resolves to the credential, or to null when the user cancels. */
type PasskeyPrompt = (options: object) => Promise<object | null>

export interface PasskeyGateway {
  isSupported: () => boolean
  createCredential: PasskeyPrompt
  getCredential: PasskeyPrompt
}

const MESSAGE_KEYS: Record<string, TextKey> = {
  NoCredentials: 'passkeys.noneOnDevice',
  CredentialAlreadyExists: 'passkeys.alreadyOnDevice',
  NoCreateOption: 'passkeys.unsupported',
}

const handlePromptFailure = ({ error }: PasskeyError): null => {
  if (error === 'UserCancelled') {
    return null
  }
  throw new UserFacingError(translateText(MESSAGE_KEYS[error] ?? 'passkeys.promptFailed'))
}

export const nativePasskeyGateway: PasskeyGateway = {
  isSupported: () => Passkey.isSupported(),
  createCredential: (options) => Passkey.create(options as PasskeyCreateRequest).catch(handlePromptFailure),
  getCredential: (options) => Passkey.get(options as PasskeyGetRequest).catch(handlePromptFailure),
}
