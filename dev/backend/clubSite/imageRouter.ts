import { HERO_IMAGE_KEYS } from '@teledial/domain'
import drawings from '@teledial/mobile/assets/drawings.json'
import { Router } from 'express'
import sharp from 'sharp'
import { z } from 'zod'

const BACKGROUND_COLOUR = '#DDE4E7'

const imageParamsSchema = z.object({ drawingKey: z.enum(HERO_IMAGE_KEYS), paintHex: z.hex().length(6) })

/** Serves a 1200 by 675 JPEG of a body drawing in any paint, such as /images/body-s4/C8171E.jpg. */
const router = Router()

router.get('/images/:drawingKey/:paintHex.jpg', async (req, res, next) => {
  const { data: params } = imageParamsSchema.safeParse(req.params)
  if (!params) {
    return next()
  }
  const svg = drawings[params.drawingKey].replaceAll('currentColor', `#${params.paintHex}`)
  const image = await sharp(Buffer.from(svg))
    .flatten({ background: BACKGROUND_COLOUR })
    .resize(1080, 675, { fit: 'contain', background: BACKGROUND_COLOUR })
    .extend({ left: 60, right: 60, background: BACKGROUND_COLOUR })
    .jpeg()
    .toBuffer()
  res.type('jpeg').set('Cache-Control', 'public, max-age=86400').send(image)
})

export default router
