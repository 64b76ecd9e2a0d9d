import type { Model, ModelColour, PerformanceRecord } from '@teledial/domain'
import { count, eq, getTableColumns, type SQL, sql } from 'drizzle-orm'
import type { AnyPgColumn } from 'drizzle-orm/pg-core'
import type { AppContext } from '../context'
import { cars } from '../models/Car'
import { models } from '../models/Model'
import { modelColours } from '../models/ModelColour'
import { performanceRecords } from '../models/PerformanceRecord'
import { getPreparedQuery } from '../utils/preparedQueries'
import { aggregateAsJson } from '../utils/sqlJson'
import { isCarVisible } from './carVisibility'

/** Builds a subquery for the performance records of the model `modelId`. */
export const selectPerformanceRecords = (modelId: AnyPgColumn): SQL<PerformanceRecord[]> => sql`(
  select ${aggregateAsJson(getTableColumns(performanceRecords), performanceRecords.yearFrom)}
  from ${performanceRecords} where ${eq(performanceRecords.modelId, modelId)}
)`

/** Lists the models in catalogue order, each with its colours, performance records and count of visible cars. */
export const listModels = ({ db }: AppContext): Promise<Model[]> =>
  getPreparedQuery(db, 'listModels', () => {
    const carCounts = db
      .select({ modelId: cars.modelId, carCount: count().as('car_count') })
      .from(cars)
      .where(isCarVisible)
      .groupBy(cars.modelId)
      .as('car_counts')

    return db
      .select({
        ...getTableColumns(models),
        colours: sql<ModelColour[]>`(
        select ${aggregateAsJson(getTableColumns(modelColours), modelColours.name)}
        from ${modelColours} where ${eq(modelColours.modelId, models.id)}
      )`,
        performanceRecords: selectPerformanceRecords(models.id),
        carCount: sql`coalesce(${carCounts.carCount}, 0)`.mapWith(Number),
      })
      .from(models)
      .leftJoin(carCounts, eq(carCounts.modelId, models.id))
      .orderBy(models.sortOrder)
  }).execute()
