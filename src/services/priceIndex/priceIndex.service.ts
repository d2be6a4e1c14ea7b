import type {ApiResponse} from '../../../models';
import type {PriceIndexSource} from '../../api/remoteServices';
import {defineLocalValue} from '../../database/localState';
import type {CommandContext, QueryContext} from '../context';
import type {Workspace} from '../workspace';

export type PriceSeries = ApiResponse<'getPriceIndex'>['series'][number];

export interface CachedPriceIndex {
  /** Epoch milliseconds. */
  fetchedAt: number;
  /** Each has at least one point. */
  series: PriceSeries[];
}

const cachedPriceIndex = defineLocalValue<CachedPriceIndex | null>(
  'priceIndex',
  null,
);

/** Returns null until this phone has fetched the index once. */
export function getCachedPriceIndex(
  context: QueryContext,
): Promise<CachedPriceIndex | null> {
  return cachedPriceIndex.read(context);
}

function storePriceIndex(
  context: CommandContext,
  series: PriceSeries[],
): Promise<void> {
  return cachedPriceIndex.write(context, {
    fetchedAt: context.now,
    series: series.filter(({points}) => points.length > 0),
  });
}

/** Replaces the cached index. When `source` fails, it rejects and the cache stays as it was. */
export async function refreshPriceIndex(
  workspace: Workspace,
  source: PriceIndexSource,
): Promise<void> {
  const {series} = await source.fetchPriceIndex();
  await workspace.runCommand(storePriceIndex, series);
}
