import type { Model } from '@teledial/domain'

export type ModelIdentity = Pick<Model, 'id' | 'slug' | 'name'>

/** The name of the first model, and also of the whole range. */
const BASE_MODEL_NAME = '928'

/** Other names that owners use, by model slug. */
const MODEL_ALIASES: Record<string, string[]> = {
  '928': ['4.5-litre', '928 4.5', 'early 928', 'early 928s', 'original 928'],
  '928-s-us-4-7': ['US 928 S'],
  '928-s-us-5-0': ['928 S 5.0', 'S3'],
  '928-s4-club-sport': ['Club Sport', 'Clubsport', 'S4 Clubsport', 'S4 CS', '928 CS'],
  '928-s4-se': ['928 SE', 'S4 Sport'],
}

/** Brackets each word, decimal and punctuation mark, so that a substring search matches whole tokens only. */
const tokenizeText = (text: string): string => {
  // "928S4" and "928S" have two tokens, but the plural "928s" has one.
  const spacedText = text.replace(/\b928(?!s\b)(?=[A-Za-z])/g, '928 ')
  const tokens = spacedText.toLowerCase().match(/\d+\.\d+|[\p{L}\d]+|[^\s-]/gu) ?? []
  return `[${tokens.join('][')}]`
}

const listSearchTerms = ({ slug, name }: ModelIdentity): string[] => {
  // "GTS" identifies a model without the "928" prefix, but "S" does not.
  const shortName = name.replace(/^928 (?=\w\w)/, '')
  return [shortName, ...(MODEL_ALIASES[slug] ?? [])].filter((term) => term !== BASE_MODEL_NAME).map(tokenizeText)
}

const findNamedModels = (text: string, models: ModelIdentity[]): ModelIdentity[] => {
  const searches = models
    .flatMap((model) => listSearchTerms(model).map((term) => ({ model, term })))
    .sort((first, second) => second.term.length - first.term.length)

  // The longest term consumes its matches first, so "S4 SE" does not also name the S4.
  const namedModels = new Set<ModelIdentity>()
  let remainingTokens = tokenizeText(text)
  for (const { model, term } of searches) {
    if (remainingTokens.includes(term)) {
      namedModels.add(model)
      remainingTokens = remainingTokens.replaceAll(term, '[]')
    }
  }
  return models.filter((model) => namedModels.has(model))
}

/** Lists the ids of the models that an article names as whole words. */
export const findRelatedModelIds = (title: string, bodyText: string, models: ModelIdentity[]): string[] => {
  const namedModels = findNamedModels(`${title}. ${bodyText}`, models)
  // Nearly every article says "928", so it counts only in the title of one that names no other model.
  const isAboutBaseModel = namedModels.length === 0 && tokenizeText(title).includes(tokenizeText(BASE_MODEL_NAME))
  const relatedModels = isAboutBaseModel ? models.filter(({ name }) => name === BASE_MODEL_NAME) : namedModels
  return relatedModels.map(({ id }) => id)
}
