import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
import type { ColorName } from '../../config/theme.config'
import { useTheme } from '../../hooks/useTheme'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

interface IconProps {
  name: IconName
  color?: ColorName
  size?: number
}

/** A decorative icon, hidden from screen readers. */
const Icon = ({ name, color = 'primary', size = 22 }: IconProps): ReactElement => (
  <MaterialCommunityIcons name={name} size={size} color={useTheme().colors[color]} aria-hidden />
)

export default Icon
