import { type ChassisDecoding, decodeChassisNumber } from '@teledial/domain'
import { type ReactElement, useState } from 'react'
import { Keyboard } from 'react-native'
import ChassisResult from '../components/catalogue/ChassisResult'
import ActionButton from '../components/common/ActionButton'
import OutlinedInput from '../components/forms/OutlinedInput'
import FormScreen from '../components/layout/FormScreen'
import { translateText } from '../lang/i18n'

/** Decodes a chassis number on the device. */
const ChassisDecoderScreen = (): ReactElement => {
  const [chassisNo, setChassisNo] = useState('')
  const [decoding, setDecoding] = useState<ChassisDecoding>()

  const changeChassisNo = (text: string): void => {
    setChassisNo(text)
    setDecoding(undefined)
  }

  const submitChassisNo = (): void => {
    Keyboard.dismiss()
    setDecoding(decodeChassisNumber(chassisNo))
  }

  return (
    <FormScreen>
      <OutlinedInput
        label={translateText('decoder.chassisNo')}
        hint={translateText('decoder.hint')}
        errorMessage={decoding?.status === 'decoded' ? undefined : decoding?.message}
        value={chassisNo}
        onChangeText={changeChassisNo}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitChassisNo}
      />
      <ActionButton label={translateText('decoder.decode')} onPress={submitChassisNo} />
      {decoding?.status === 'decoded' && <ChassisResult decoding={decoding} />}
    </FormScreen>
  )
}

export default ChassisDecoderScreen
