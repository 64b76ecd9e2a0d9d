import type { HeroImageKey, Transmission } from '@teledial/domain'
import colourData from '../../data/catalogue/colours.json'
import modelData from '../../data/catalogue/models.json'
import performanceData from '../../data/catalogue/performance.json'
import { models } from '../models/Model'
import { modelColours } from '../models/ModelColour'
import { performanceRecords } from '../models/PerformanceRecord'
import { type Database, runTransaction } from '../utils/database'

/** Loads the catalogue into an empty `models` table. After that the club's editors maintain it. */
export const seedCatalogue = (db: Database): Promise<void> =>
  runTransaction(db, async (tx) => {
    if ((await tx.$count(models)) > 0) {
      return
    }

    const modelRows = await tx
      .insert(models)
      .values(modelData.map((model) => ({ ...model, heroImageKey: model.heroImageKey as HeroImageKey })))
      .returning()

    for (const { id: modelId, slug, yearFrom, yearTo } of modelRows) {
      const colours = colourData.filter((colour) => colour.yearFrom <= yearTo && yearFrom <= colour.yearTo)
      await tx.insert(modelColours).values(colours.map((colour) => ({ ...colour, modelId })))

      const records = performanceData.filter((record) => record.modelSlug === slug)
      await tx
        .insert(performanceRecords)
        .values(records.map((record) => ({ ...record, modelId, transmission: record.transmission as Transmission })))
    }
  })
