import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { CONTROL_HEIGHT, SPACING } from '../../config/theme.config'
import { useIsOffline } from '../../stores/connectionStore'
import AppText from './AppText'
import Caption from './Caption'
import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

interface ListRowProps {
  title: string
  subtitle?: string
  icon?: IconName
  isDestructive?: boolean
  isBusy?: boolean
  /** Disables the row while the app is offline. */
  requiresNetwork?: boolean
  /** Shown at the end of the row, in place of a pressable row's chevron. */
  accessory?: ReactNode
  onPress?: () => void
}

/** A row of a `RowGroup`, which is a button when it has `onPress`. */
const ListRow = ({
  title,
  subtitle,
  icon,
  isDestructive,
  isBusy,
  requiresNetwork,
  accessory,
  onPress,
}: ListRowProps): ReactElement => {
  const isOffline = useIsOffline()
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.text}>
        <AppText color={isDestructive ? 'error' : 'text'}>{title}</AppText>
        {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
      </View>
      {isBusy && <ActivityIndicator />}
      {accessory ?? (onPress && <Icon name="chevron-right" color="textSecondary" />)}
    </>
  )

  return onPress ? (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      disabled={isBusy || (requiresNetwork && isOffline)}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, minWidth: '55%' },
})

export default ListRow
