import { type Photo, PHOTO_LONG_EDGE_PIXELS } from '@teledial/domain'
import createLimiter from 'p-limit'
import sharp, { type OutputInfo, type ResizeOptions, type Sharp } from 'sharp'
import { HttpError } from './HttpError'

export const RENDITION_NAMES = ['large.jpg', 'medium.webp', 'thumbnail.webp'] as const
export type RenditionName = (typeof RENDITION_NAMES)[number]

export type StoredPhoto = Pick<Photo, 'storageKey' | 'width' | 'height'>

interface Renditions {
  width: number
  height: number
  files: Record<RenditionName, Buffer>
}

// The first bytes, in hexadecimal, of a JPEG, a PNG and a WebP file.
const ACCEPTED_SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/
const SIGNATURE_BYTE_COUNT = 12
const MAX_MEGAPIXELS = 50

// Decoding one photo can take hundreds of megabytes.
const limitDecoding = createLimiter(1)

// Each upload is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false)

const createResizeOptions = (longEdge: number): ResizeOptions => ({
  width: longEdge,
  height: longEdge,
  fit: 'inside',
  withoutEnlargement: true,
})

const rejectUnreadablePhoto = (): never => {
  throw new HttpError(400, 'PHOTO_UNREADABLE', { field: 'photo' })
}

const assertPhotoIsAccepted = async (content: Buffer): Promise<void> => {
  // sharp parses every format that it knows, SVG included, so the others must be refused before it reads the content.
  if (!ACCEPTED_SIGNATURE_PATTERN.test(content.toString('hex', 0, SIGNATURE_BYTE_COUNT))) {
    rejectUnreadablePhoto()
  }
  const { width, height } = await sharp(content, { limitInputPixels: false }).metadata().catch(rejectUnreadablePhoto)
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new HttpError(413, 'PHOTO_TOO_MANY_PIXELS', { field: 'photo', values: { limit: MAX_MEGAPIXELS } })
  }
}

// Raw sRGB pixels carry no metadata. Some phones write JPEGs with harmless decoder warnings.
const decodePixels = (content: Buffer): Promise<{ data: Buffer; info: OutputInfo }> =>
  sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(createResizeOptions(PHOTO_LONG_EDGE_PIXELS))
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUnreadablePhoto)

const encodeRenditions = async (content: Buffer): Promise<Renditions> => {
  const { data: pixels, info } = await limitDecoding(decodePixels, content)
  const { width, height, channels } = info
  const loadPixels = (): Sharp => sharp(pixels, { raw: { width, height, channels } })
  const [large, medium, thumbnail] = await Promise.all([
    loadPixels().jpeg({ quality: 85 }).toBuffer(),
    loadPixels().resize(createResizeOptions(1080)).webp({ quality: 70 }).toBuffer(),
    loadPixels().resize(createResizeOptions(480)).webp({ quality: 70 }).toBuffer(),
  ])
  return { width, height, files: { 'large.jpg': large, 'medium.webp': medium, 'thumbnail.webp': thumbnail } }
}

/** Validates an uploaded image and encodes it upright, in sRGB, on white and without metadata. */
export const createRenditions = async (content: Buffer): Promise<Renditions> => {
  await assertPhotoIsAccepted(content)
  return encodeRenditions(content)
}

/** Adds the absolute rendition URLs to a stored photo. */
export const serializePhoto = (publicUrl: string, { storageKey, width, height }: StoredPhoto): Photo => {
  const buildUrl = (name: RenditionName): string => `${publicUrl}/media/${storageKey}/${name}`
  return {
    storageKey,
    url: buildUrl('large.jpg'),
    mediumUrl: buildUrl('medium.webp'),
    thumbnailUrl: buildUrl('thumbnail.webp'),
    width,
    height,
  }
}
