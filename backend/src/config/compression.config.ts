import { constants } from 'node:zlib'
import type { CompressionOptions } from 'compression'

/** Every response is compressed anew, so these levels trade a little size for much less CPU time than the defaults. */
export const COMPRESSION_OPTIONS: CompressionOptions = {
  level: 3,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
}
