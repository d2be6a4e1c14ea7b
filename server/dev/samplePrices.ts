import type {Knex} from 'knex';
import type {PricePoint} from '../src/schemas/priceIndex.js';
import {savePricePoints} from '../src/services/priceIndex/priceIndex.service.js';

const WEEK_COUNT = 52;

/** Invented prices, in yuan. */
const SAMPLE_SERIES = [
  {category: 'Twill', unit: 'm', basePrice: 12.8, yearlyChange: 0.06},
  {category: 'Poplin', unit: 'm', basePrice: 9.3, yearlyChange: -0.04},
  {category: 'Satin', unit: 'm', basePrice: 15, yearlyChange: 0.02},
  {category: 'Denim', unit: 'yd', basePrice: 18.5, yearlyChange: 0.09},
  {category: 'Jersey', unit: 'kg', basePrice: 32, yearlyChange: -0.07},
  {category: 'Rib', unit: 'kg', basePrice: 34.5, yearlyChange: 0.03},
] as const;

function getMondayDate(weeksAgo: number): string {
  const date = new Date();
  const daysSinceMonday = (date.getUTCDay() + 6) % 7;
  date.setUTCDate(date.getUTCDate() - daysSinceMonday - 7 * weeksAgo);
  return date.toISOString().slice(0, 10);
}

function createSamplePoints(): PricePoint[] {
  return SAMPLE_SERIES.flatMap(
    ({category, unit, basePrice, yearlyChange}, seriesIndex) =>
      Array.from({length: WEEK_COUNT}, (_, index) => {
        const trend = (-yearlyChange * index) / WEEK_COUNT;
        const variation =
          0.02 * Math.sin(index / 5 + seriesIndex) +
          0.006 * Math.sin(index * 1.7 + seriesIndex * 2);
        return {
          source: 'Sample data',
          category,
          unit,
          currency: 'CNY',
          date: getMondayDate(index + 1),
          price: Math.round(basePrice * (1 + trend + variation) * 100) * 100,
        };
      }),
  );
}

/** Replaces the sample series with a year of weekly prices that ends last week. */
export async function seedSamplePrices(database: Knex): Promise<void> {
  await database.transaction(async transaction => {
    await transaction('pricePoint').where({kind: 'sample'}).delete();
    await savePricePoints(transaction, 'sample', createSamplePoints());
  });
}
