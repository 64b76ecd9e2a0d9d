import { z } from 'zod'

/** The sort key of the last car on a gallery page. */
export interface GalleryCursor {
  createdAt: Date
  id: string
}

/** Encodes a cursor as `<epoch milliseconds>_<car id>`. */
export const encodeGalleryCursor = ({ createdAt, id }: GalleryCursor): string => `${createdAt.getTime()}_${id}`

export const galleryCursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([z.string().regex(/^\d{1,13}$/), z.uuid()]))
  .transform(([epochMs, id]): GalleryCursor => ({ createdAt: new Date(Number(epochMs)), id }))
