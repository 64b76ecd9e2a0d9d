import sharp from 'sharp'

/** Creates a sharp pipeline for an image of one colour. */
export const createImage = ({ width = 30, height = 20, channels = 3, background = '#C8171E' } = {}) =>
  sharp({ create: { width, height, channels, background } })

/** Returns the largest difference between a channel of the image's first pixel and `expectedRgb`. */
export const measureColourDistance = async (content, expectedRgb) => {
  const pixels = await sharp(content).raw().toBuffer()
  return Math.max(...expectedRgb.map((expectedValue, index) => Math.abs(pixels[index] - expectedValue)))
}
