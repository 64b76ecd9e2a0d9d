import { type ReactElement, type Ref, useRef, useState } from 'react'
import { type TextInput, useWindowDimensions, View } from 'react-native'
import {
  AutocompleteDropdown,
  type AutocompleteDropdownItem,
  type IAutocompleteDropdownRef,
} from 'react-native-autocomplete-dropdown'
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, SPACING } from '../../config/theme.config'
import { createStylesHook, useTheme } from '../../hooks/useTheme'
import Swatch from '../catalogue/Swatch'
import AppText from '../common/AppText'
import Caption from '../common/Caption'
import Icon from '../common/Icon'
import Field, { type FieldProps } from './Field'
import { useInputStyles } from './inputStyles'

const SUGGESTION_HEIGHT = 48

interface Suggestion extends AutocompleteDropdownItem {
  detail?: string
  colourHex?: string
}

interface AutocompleteInputProps extends FieldProps {
  ref: Ref<TextInput>
  placeholder: string
  text: string
  suggestions: Suggestion[]
  emptyText: string
  onChangeText: (text: string) => void
  onSelect: (suggestion: Suggestion) => void
}

const SuggestionRow = ({ title, detail, colourHex }: Suggestion): ReactElement => (
  <View role="option" style={useStyles().suggestion}>
    {colourHex !== undefined && <Swatch hex={colourHex} size={24} />}
    <AppText>{title}</AppText>
    {detail !== undefined && <Caption>{detail}</Caption>}
  </View>
)

const renderSuggestion = (suggestion: Suggestion): ReactElement => <SuggestionRow {...suggestion} />

/** A text input with a dropdown of suggestions. The caller owns the text and filters the suggestions. */
const AutocompleteInput = ({
  ref,
  placeholder,
  text,
  suggestions,
  emptyText,
  onChangeText,
  onSelect,
  ...fieldProps
}: AutocompleteInputProps): ReactElement => {
  const styles = useStyles()
  const inputStyles = useInputStyles()
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  const controllerRef = useRef<IAutocompleteDropdownRef>(null)
  const [isOpen, setIsOpen] = useState(false)

  const selectSuggestion = (suggestion: Suggestion | null): void => {
    // The library also reports null when it mounts.
    if (suggestion) {
      onSelect(suggestion)
      // It reports only a changed selection, so it must forget this one to report it again.
      controllerRef.current?.clear()
    }
  }

  return (
    <Field {...fieldProps}>
      <View>
        <AutocompleteDropdown
          ref={ref}
          controller={controllerRef}
          // A screen's dropdowns share one list, which a closed dropdown would hide whenever its data changed.
          dataSet={isOpen ? suggestions : null}
          onOpenSuggestionsList={setIsOpen}
          useFilter={false}
          showChevron={false}
          showClear={false}
          closeOnSubmit
          onSelectItem={selectSuggestion}
          renderItem={renderSuggestion}
          emptyResultText={emptyText}
          inputHeight={Math.max(CONTROL_HEIGHT - 2, 36 * fontScale)}
          inputContainerStyle={[inputStyles.outline, Boolean(fieldProps.errorMessage) && inputStyles.invalid]}
          // Half a row shows that the list scrolls.
          suggestionsListMaxHeight={4.5 * SUGGESTION_HEIGHT}
          suggestionsListContainerStyle={styles.suggestionList}
          textInputProps={{
            'aria-label': fieldProps.label,
            value: text,
            onChangeText,
            placeholder,
            placeholderTextColor: colors.textSecondary,
            autoComplete: 'off',
            returnKeyType: 'done',
            style: [inputStyles.text, styles.input],
          }}
        />
        <View style={styles.chevron}>
          <Icon name="chevron-down" color="textSecondary" />
        </View>
      </View>
    </Field>
  )
}

const useStyles = createStylesHook((colors) => ({
  input: { paddingRight: MIN_TARGET_SIZE },
  chevron: {
    position: 'absolute',
    top: 0,
    right: SPACING.md,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  suggestionList: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  suggestion: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
}))

export default AutocompleteInput
