import { render, screen } from '@testing-library/react-native'
import { Path } from 'react-native-svg'
import drawings from '../assets/drawings.json'
import CarDrawing from '../components/catalogue/CarDrawing'

// The theme hook imports the navigation and Paper libraries, which are slow to load.
jest.mock('../hooks/useTheme', () => ({ createStylesHook: () => () => ({}) }))

it.each(Object.keys(drawings))('draws %s with a body that takes the paint colour', (heroImageKey) => {
  render(<CarDrawing heroImageKey={heroImageKey} colourHex="#C8171E" style={null} />)

  expect(screen.UNSAFE_getAllByType(Path).map((path) => path.props.fill)).toContain('currentColor')
})
