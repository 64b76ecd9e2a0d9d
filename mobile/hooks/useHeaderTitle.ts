import { useNavigation } from '@react-navigation/native'
import { useLayoutEffect } from 'react'

/** Replaces the screen's header title once `title` is known. */
export const useHeaderTitle = (title: string | undefined): void => {
  const navigation = useNavigation()
  useLayoutEffect(() => {
    if (title) {
      navigation.setOptions({ title })
    }
  }, [navigation, title])
}
