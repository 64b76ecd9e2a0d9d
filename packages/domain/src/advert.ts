export interface Advert {
  id: string
  sponsorName: string
  headline: string
  linkUrl: string
}
