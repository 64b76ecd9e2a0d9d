import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'
import { BORDER_RADIUS, SPACING, TAB_BAR_HEIGHT } from '../../config/theme.config'
import { createStylesHook } from '../../hooks/useTheme'
import AppText from './AppText'
import Icon from './Icon'
import Row from './Row'
import Touchable from './Touchable'

const ToastMessage = ({ type, text1, onPress, hide }: ToastConfigParams<unknown>): ReactElement => (
  <Touchable
    role="alert"
    onPress={() => {
      hide()
      onPress()
    }}
    style={useStyles().toast}
  >
    <Row gap="md">
      <Icon name={type === 'error' ? 'alert-circle-outline' : 'check-circle-outline'} color="surface" />
      <AppText color="surface">{text1}</AppText>
    </Row>
  </Touchable>
)

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
}

/** Shows toasts above the tab bar. */
const ToastHost = (): ReactElement => (
  <Toast
    config={TOAST_CONFIG}
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + SPACING.md}
  />
)

const useStyles = createStylesHook((colors) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: BORDER_RADIUS,
    backgroundColor: colors.text,
  },
}))

export default ToastHost
