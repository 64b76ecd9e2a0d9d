import { Children, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { createStylesHook } from '../../hooks/useTheme'
import Card from './Card'

interface RowGroupProps {
  children: ReactNode
}

/** A card with a divider between its children. */
const RowGroup = ({ children }: RowGroupProps): ReactElement => {
  const styles = useStyles()
  return (
    <Card isPadded={false}>
      <View style={styles.rows}>
        {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
      </View>
    </Card>
  )
}

const useStyles = createStylesHook((colors) => ({
  // The gaps between the opaque rows are the dividers.
  rows: { gap: 1, backgroundColor: colors.border },
  row: { backgroundColor: colors.surface },
}))

export default RowGroup
