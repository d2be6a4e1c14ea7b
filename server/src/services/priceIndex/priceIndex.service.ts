import type {Knex} from 'knex';
import type {PricePoint, PriceSeries} from '../../schemas/priceIndex.js';

const SERIES_COLUMNS = ['category', 'kind', 'source', 'unit', 'currency'];
/** Five years of weekly prices. */
const MAX_POINTS_PER_SERIES = 260;
const INSERT_BATCH_SIZE = 1000;

export async function listPriceSeries(database: Knex): Promise<PriceSeries[]> {
  const rankedPoints = database('pricePoint')
    .select('*')
    .rowNumber('recency', {column: 'date', order: 'desc'}, SERIES_COLUMNS);
  return database
    .from(rankedPoints.as('point'))
    .where('recency', '<=', MAX_POINTS_PER_SERIES)
    .groupBy(SERIES_COLUMNS)
    .orderBy(SERIES_COLUMNS)
    .select(
      database.raw('md5(row(??)::text) as id', [SERIES_COLUMNS]),
      ...SERIES_COLUMNS,
      database.raw("kind = 'sample' as is_sample"),
      database.raw(
        "json_agg(json_build_object('date', date, 'price', price) order by date) as points",
      ),
    );
}

/** Stores all of `points` or none. A point replaces the one with the same series and date. */
export async function savePricePoints(
  database: Knex,
  kind: 'imported' | 'sample',
  points: PricePoint[],
): Promise<void> {
  await database.transaction(async transaction => {
    for (let offset = 0; offset < points.length; offset += INSERT_BATCH_SIZE) {
      const batch = points.slice(offset, offset + INSERT_BATCH_SIZE);
      await transaction('pricePoint')
        .insert(batch.map(point => ({...point, kind})))
        .onConflict([...SERIES_COLUMNS, 'date'])
        .merge(['price']);
    }
  });
}
