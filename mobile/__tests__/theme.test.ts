import { DARK_COLORS, LIGHT_COLORS } from '../config/theme.config'

/** Each text colour and the fills that components put it on. */
const TEXT_BACKGROUNDS = {
  text: ['background', 'surface', 'surfaceMuted', 'primaryContainer', 'errorContainer'],
  textSecondary: ['background', 'surface', 'primaryContainer'],
  primary: ['background', 'surface', 'primaryContainer'],
  error: ['background', 'surface'],
  success: ['successContainer'],
  surface: ['text', 'textSecondary', 'success'],
  onHeader: ['header'],
  onPrimary: ['primary'],
  onForSale: ['forSale'],
  onWarning: ['warning'],
  onOverlay: ['overlay'],
}

const COLOR_PAIRS = Object.entries(TEXT_BACKGROUNDS).flatMap(([text, fills]) => fills.map((fill) => [text, fill]))

/** Returns channels from 0 to 255. A translucent fill is composited on white, the worst photo for light text. */
const parseChannels = (color) => {
  if (color.startsWith('#')) {
    return color.match(/\w\w/g).map((digits) => parseInt(digits, 16))
  }
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number)
  return [red, green, blue].map((channel) => channel * alpha + 255 * (1 - alpha))
}

const calculateLuminance = (color) => {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

/** Calculates the WCAG 2 contrast ratio. */
const calculateContrast = (...colors) => {
  const luminances = colors.map(calculateLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('gives all text a contrast of at least 4.5:1 in the %s theme', (_themeName, colors) => {
  const failingPairs = COLOR_PAIRS.filter(([text, fill]) => !(calculateContrast(colors[text], colors[fill]) >= 4.5))

  expect(failingPairs).toEqual([])
})
