/** The body of every 4xx and 5xx API response. */
export interface ErrorBody {
  code: string
  message: string
  fieldErrors?: Record<string, string>
}

export interface ItemList<Item> {
  items: Item[]
}
