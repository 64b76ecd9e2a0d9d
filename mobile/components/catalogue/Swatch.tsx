import type { ReactElement } from 'react'
import Svg, { Circle } from 'react-native-svg'
import { useTheme } from '../../hooks/useTheme'

interface SwatchProps {
  hex: string
  size: number
  isSelected?: boolean
}

/** A disc of paint, ringed while selected. */
const Swatch = ({ hex, size, isSelected }: SwatchProps): ReactElement => {
  const { colors } = useTheme()
  return (
    <Svg width={size} height={size} viewBox="-22 -22 44 44">
      {isSelected && <Circle r={20.5} fill="none" stroke={colors.primary} strokeWidth={2.5} />}
      <Circle r={16.5} fill={hex} stroke={colors.outline} />
    </Svg>
  )
}

export default Swatch
