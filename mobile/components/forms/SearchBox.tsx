import type { ReactElement } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import { translateText } from '../../lang/i18n'
import Icon from '../common/Icon'
import IconButton from '../common/IconButton'
import { useInputStyles } from './inputStyles'

interface SearchBoxProps {
  label: string
  text: string
  onChangeText: (text: string) => void
}

/** A search input with a button that clears it. */
const SearchBox = ({ label, text, onChangeText }: SearchBoxProps): ReactElement => {
  const inputStyles = useInputStyles()
  return (
    <View style={[inputStyles.outline, inputStyles.row, styles.box]}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useTheme().colors.textSecondary}
        value={text}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={[inputStyles.text, styles.input]}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={translateText('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { paddingRight: 0 },
  input: { flex: 1, minWidth: 0 },
})

export default SearchBox
