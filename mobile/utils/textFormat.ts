/** Joins the non-empty `parts` with a middle dot. */
export const joinDetails = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ')

const normalizeForSearch = (text: string): string => text.normalize().toLowerCase().replace(/['‘’]/g, '')

/** Returns whether `text` contains every word of `searchText`, ignoring case and apostrophes. */
export const matchesSearch = (text: string, searchText: string): boolean => {
  const searchableText = normalizeForSearch(text)
  return normalizeForSearch(searchText)
    .split(/\s+/)
    .every((word) => searchableText.includes(word))
}
