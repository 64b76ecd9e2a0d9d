import { translateText } from '../../lang/i18n'
import type { OutlinedInputProps } from '../forms/OutlinedInput'

/** The display name input's props, which onboarding and the profile editor share. */
export const DISPLAY_NAME_INPUT_PROPS: OutlinedInputProps = {
  label: translateText('profile.displayName'),
  hint: translateText('profile.displayNameHint'),
  autoCapitalize: 'words',
  autoComplete: 'nickname',
  autoCorrect: false,
}
