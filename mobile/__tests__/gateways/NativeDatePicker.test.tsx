import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import NativeDatePicker from '../../gateways/NativeDatePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

const onChange = jest.fn()
const onClose = jest.fn()
const PROPS = { date: '2026-06-15', minimumDate: '1977-01-01', maximumDate: '2026-07-01', onChange, onClose }

/** Renders the picker and returns the options that the library received. */
const renderPicker = (platform) => {
  jest.replaceProperty(Platform, 'OS', platform)
  render(<NativeDatePicker {...PROPS} />)
  return (platform === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0]
}

beforeEach(() => jest.clearAllMocks())

describe.each(['ios', 'android'])('dates on %s', (platform) => {
  it('are passed in local time, with the whole of the last day allowed', () => {
    expect(renderPicker(platform)).toMatchObject({
      value: new Date(2026, 5, 15),
      minimumDate: new Date(1977, 0, 1),
      maximumDate: new Date(2026, 6, 1, 23, 59, 59, 999),
    })
  })

  it('are reported as the local calendar date', () => {
    renderPicker(platform).onValueChange({}, new Date(2026, 5, 20))

    expect(onChange).toHaveBeenCalledWith('2026-06-20')
  })
})

describe('iOS calendar', () => {
  it('stays open after a change', () => {
    renderPicker('ios').onValueChange({}, new Date(2026, 5, 20))

    expect(onClose).not.toHaveBeenCalled()
  })
})

describe('Android dialog', () => {
  it('closes when a date is confirmed', () => {
    renderPicker('android').onValueChange({}, new Date(2026, 5, 20))

    expect(onClose).toHaveBeenCalledTimes(1)
  })

  it('closes when cancelled', () => {
    renderPicker('android').onDismiss()

    expect(onClose).toHaveBeenCalledTimes(1)
  })

  it('is not opened again by a render with new callbacks', () => {
    renderPicker('android')

    screen.rerender(<NativeDatePicker {...PROPS} onChange={jest.fn()} onClose={jest.fn()} />)

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
  })

  it('is dismissed when the picker unmounts', () => {
    renderPicker('android')

    screen.unmount()

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date')
  })
})
