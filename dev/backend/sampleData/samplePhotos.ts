import type { HeroImageKey } from '@teledial/domain'
import drawings from '@teledial/mobile/assets/drawings.json'
import sharp from 'sharp'

interface Scene {
  sky: string
  horizon: string
  farHills: string
  nearHills: string
}

export const SCENES: Scene[] = [
  { sky: '#7FB4DC', horizon: '#E9F3F8', farHills: '#A3BFAE', nearHills: '#6E9B6A' },
  { sky: '#E8A36B', horizon: '#FBE9CF', farHills: '#C79A83', nearHills: '#8F7360' },
  { sky: '#A9B7C2', horizon: '#EEF1F3', farHills: '#B3BCC0', nearHills: '#86968F' },
  { sky: '#6C7FB8', horizon: '#F2D9D5', farHills: '#A79BB8', nearHills: '#74739A' },
]

/** Renders a body drawing in a landscape as a JPEG, to stand in for a member's photo. */
export const renderSamplePhoto = (heroImageKey: HeroImageKey, colourHex: string, scene: Scene): Promise<Buffer> => {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" color="${colourHex}">
      <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="${scene.sky}"/><stop offset="1" stop-color="${scene.horizon}"/>
      </linearGradient>
      <rect width="1200" height="420" fill="url(#sky)"/>
      <path d="M0 330Q220 220 480 320T900 300T1200 270V560H0Z" fill="${scene.farHills}"/>
      <path d="M0 400Q300 330 620 420T1200 380V560H0Z" fill="${scene.nearHills}"/>
      <rect y="540" width="1200" height="260" fill="#73787E"/>
      <path d="M0 740H1200" stroke="#E8E8E2" stroke-width="8" stroke-dasharray="140 110"/>
      <svg x="80" y="350" width="1040" height="326">${drawings[heroImageKey]}</svg>
    </svg>`
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer()
}
