/** The union of `section.key` paths in a two-level translation table. */
export type TranslationPath<Table> = {
  [Section in keyof Table & string]: `${Section}.${keyof Table[Section] & string}`
}[keyof Table & string]

export type TranslationValues = Record<string, string | number>
