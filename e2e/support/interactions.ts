import {
  act,
  fireEvent,
  fireEventAsync,
  isHiddenFromAccessibility,
  screen,
  waitFor,
} from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'
import { waitUntilIdle } from './app'

const VIEWPORT = { width: 390, height: 700 }
const ROW_HEIGHT = 300

/** Lists the current screen's native views of `type`, for those that have no role. */
export const listNativeViews = (type) =>
  screen.UNSAFE_queryAllByType(type).filter((element) => !isHiddenFromAccessibility(element))

export const listImageSources = () => listNativeViews('ExpoImage').map((image) => image.props.source)

/** Presses a control once it is enabled, and waits for the requests that this causes. */
export const pressControl = async (role, name) => {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }))
  await waitUntilIdle()
}

export const pressButton = (name) => pressControl('button', name)

/** Presses a button twice before the app can render the first press. */
export const doubleTapButton = async (name) => {
  const button = await screen.findByRole('button', { name })
  await act(async () => {
    fireEvent.press(button)
    fireEvent.press(button)
  })
  await waitUntilIdle()
}

// React Navigation gives a tab the button role on iOS.
export const openTab = (name) => pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name)

/** Replaces the text of the input labelled `label`. */
export const enterText = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text)

/** Focuses a dropdown's input until `optionText` shows: the library closes its list 100 ms after mounting. */
export const openDropdown = (label, optionText) =>
  waitFor(async () => {
    screen.getByLabelText(label).props.onFocus()
    return screen.findByText(optionText, {}, { timeout: 500 })
  })

export const chooseOption = async (label, optionText) => fireEventAsync.press(await openDropdown(label, optionText))

/** Goes back with Android's back button, or with the iOS header's. */
export const goBack = async () => {
  if (Platform.OS === 'android') {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
  } else {
    const [topScreen] = listNativeViews('RNSScreen')
    const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed'
    await fireEventAsync(topScreen, eventName, { nativeEvent: { dismissCount: 1 } })
  }
  await waitUntilIdle()
}

export const pullToRefresh = async () => {
  const [scrollView] = listNativeViews('RCTScrollView')
  await act(scrollView.props.refreshControl.props.onRefresh)
  await waitUntilIdle()
}

/** Lays out the current list's mounted rows and scrolls to the last of them. */
const scrollDown = async () => {
  const [list] = listNativeViews('RCTScrollView')
  const cells = list.findAll(({ props }) => 'onCellLayout' in props)
  const contentSize = { ...VIEWPORT, height: (cells.at(-1).props.index + 1) * ROW_HEIGHT }
  await act(async () => {
    fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } })
    for (const cell of cells) {
      const layout = { x: 0, y: cell.props.index * ROW_HEIGHT, width: VIEWPORT.width, height: ROW_HEIGHT }
      fireEvent(cell.findByType('View'), 'layout', { nativeEvent: { layout } })
    }
    fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height)
    const contentOffset = { x: 0, y: contentSize.height - VIEWPORT.height }
    fireEvent.scroll(list, {
      timeStamp: Date.now(),
      nativeEvent: { contentOffset, contentSize, layoutMeasurement: VIEWPORT },
    })
  })
}

/** Scrolls the current list down until `text` is mounted. */
export const scrollToText = (text) =>
  waitFor(async () => {
    await scrollDown()
    return screen.getByText(text)
  })
