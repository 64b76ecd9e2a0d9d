export interface ClubEvent {
  id: string
  title: string
  description: string
  startsAt: string
  endsAt: string
  venueName: string
  town: string
  postcodeArea: string
}
