import type {TourStop} from '../support/tour';

const openHistory = messages => [
  messages.common.tabs.Stock,
  'French terry 2602',
];
const openBatch = messages => [messages.common.tabs.Stock, /^Grey · /];
const openAdjustments = messages => [
  messages.common.tabs.More,
  messages.settings.links.Adjustments,
];
const openStocktakes = messages => [
  messages.common.tabs.More,
  messages.settings.links.Stocktakes,
];

export const stockStops: TourStop[] = [
  {
    name: 'stock',
    route: 'Stock',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [messages.common.tabs.Stock],
  },
  {
    name: 'stock-at-processor',
    route: 'Stock',
    roles: ['owner', 'plant'],
    getSteps: messages => [
      messages.common.tabs.Stock,
      messages.stock.conditions.atProcessor,
    ],
  },
  {
    name: 'stock-history',
    route: 'StockHistory',
    roles: ['owner', 'sales', 'plant'],
    getSteps: openHistory,
  },
  {
    name: 'stock-batch',
    route: 'StockHistory',
    roles: ['owner', 'sales', 'plant'],
    getSteps: openBatch,
  },
  {
    name: 'stock-trace',
    route: 'BatchTrace',
    roles: ['sales'],
    getSteps: messages => [...openBatch(messages), messages.stock.trace],
  },
  {
    name: 'stock-adjustments',
    route: 'Adjustments',
    roles: ['owner', 'plant'],
    getSteps: openAdjustments,
  },
  {
    name: 'stock-adjustment-detail',
    route: 'AdjustmentDetail',
    roles: ['owner', 'plant'],
    getSteps: messages => [...openAdjustments(messages), '春亚纺 190T'],
  },
  {
    name: 'stock-adjustment-form',
    route: 'AdjustmentForm',
    roles: ['owner', 'plant'],
    getSteps: messages => [
      ...openBatch(messages),
      messages.stock.adjust,
      messages.audit.choices.adjustmentType.correction,
    ],
  },
  {
    name: 'stocktakes',
    route: 'Stocktakes',
    roles: ['owner', 'plant'],
    getSteps: openStocktakes,
  },
  {
    name: 'stocktakes-new',
    route: 'Stocktakes',
    roles: ['owner', 'plant'],
    getSteps: messages => [
      ...openStocktakes(messages),
      messages.stocktakes.new,
      messages.stocktakes.scopes.category,
    ],
  },
  {
    name: 'stocktakes-count',
    route: 'Stocktake',
    roles: ['owner', 'plant'],
    getSteps: messages => [
      ...openStocktakes(messages),
      messages.stocktakes.states.counting,
    ],
  },
  {
    name: 'stocktakes-rolls',
    route: 'Stocktake',
    roles: ['owner', 'plant'],
    getSteps: messages => [
      ...openStocktakes(messages),
      messages.stocktakes.states.counting,
      messages.stocktakes.countByRoll,
    ],
  },
  {
    name: 'stocktakes-review',
    route: 'Stocktake',
    roles: ['owner', 'plant'],
    getSteps: messages => [
      ...openStocktakes(messages),
      messages.stocktakes.states.review,
    ],
  },
];
