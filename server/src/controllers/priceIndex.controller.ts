import {type Route, defineRoute} from '../routing/route.js';
import {priceIndexSchema} from '../schemas/priceIndex.js';
import {listPriceSeries} from '../services/priceIndex/priceIndex.service.js';
import {refreshShopMediansIfStale} from '../services/priceIndex/shopMedians.js';

export const priceIndexRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/price-index',
    operationId: 'getPriceIndex',
    summary:
      'Returns the imported price series and the weekly medians of the shops that share prices',
    roles: ['owner', 'sales'],
    response: priceIndexSchema,
    async handle({context}) {
      await refreshShopMediansIfStale(context.database);
      return {series: await listPriceSeries(context.database)};
    },
  }),
];
