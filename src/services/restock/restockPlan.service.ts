import type {RestockAdvisor} from '../../api/remoteServices';
import type {BusinessDate} from '../../domain/dates';
import {type ErrorCode, isErrorDescription} from '../../domain/errors';
import {
  type RestockNeed,
  calculateRestockNeed,
  roundUpToWholeUnits,
} from '../../domain/restock';
import {splitIntoChunks} from '../../utils/collections';
import type {RestockInputs, RestockItem} from './restockItems.service';

interface RestockAdvice extends RestockNeed {
  id: string;
  orderDate: BusinessDate;
  trend: 'rising' | 'steady' | 'falling' | null;
}

export type RestockSuggestion = RestockAdvice &
  Pick<
    RestockItem,
    'product' | 'colour' | 'supplier' | 'leadTimeDays' | 'stock' | 'onOrder'
  >;

export interface RestockPlan {
  /** The most urgent first. */
  suggestions: RestockSuggestion[];
  hasSales: boolean;
  /** Why the offline formula was used, or null when the server answered. */
  fallbackCause: ErrorCode | null;
}

/** The server's limit for one request. */
const ITEMS_PER_REQUEST = 2000;

async function fetchAdvice(
  advisor: RestockAdvisor,
  {today, items}: RestockInputs,
): Promise<RestockAdvice[]> {
  const advice: RestockAdvice[] = [];
  for (const chunk of splitIntoChunks(items, ITEMS_PER_REQUEST)) {
    const {suggestions} = await advisor.suggestRestock({
      today,
      items: chunk.map(({id, dailySales, stock, onOrder, leadTimeDays}) => ({
        id,
        dailySales,
        stock,
        onOrder,
        leadTimeDays,
      })),
    });
    advice.push(...suggestions);
  }
  return advice;
}

function calculateFallbackAdvice({
  today,
  items,
}: RestockInputs): RestockAdvice[] {
  return items.flatMap(item => {
    const need = calculateRestockNeed(item);
    return need ? {...need, id: item.id, orderDate: today, trend: null} : [];
  });
}

function buildPlan(
  {items}: RestockInputs,
  allAdvice: RestockAdvice[],
  fallbackCause: ErrorCode | null,
): RestockPlan {
  const adviceById = new Map(allAdvice.map(advice => [advice.id, advice]));
  const suggestions = items.flatMap(
    ({id, product, colour, supplier, leadTimeDays, stock, onOrder}) => {
      const advice = adviceById.get(id);
      return advice
        ? {
            ...advice,
            quantity: roundUpToWholeUnits(advice.quantity),
            product,
            colour,
            supplier,
            leadTimeDays,
            stock,
            onOrder,
          }
        : [];
    },
  );
  suggestions.sort(
    (first, second) =>
      Date.parse(first.orderDate) - Date.parse(second.orderDate) ||
      first.daysOfCover - second.daysOfCover,
  );
  return {suggestions, hasSales: items.length > 0, fallbackCause};
}

/** Asks `advisor`. When any request fails, every item uses the offline formula, so that one list never mixes the two. */
export async function planRestock(
  advisor: RestockAdvisor,
  inputs: RestockInputs,
): Promise<RestockPlan> {
  try {
    return buildPlan(inputs, await fetchAdvice(advisor, inputs), null);
  } catch (error) {
    if (!isErrorDescription(error)) {
      throw error;
    }
    return buildPlan(inputs, calculateFallbackAdvice(inputs), error.code);
  }
}
