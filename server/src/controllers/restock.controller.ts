import {suggestRestock} from '../ai/restock/suggestRestock.js';
import {type Route, defineRoute} from '../routing/route.js';
import {ROLES} from '../schemas/enums.js';
import {
  MAX_RESTOCK_BYTES,
  restockRequestSchema,
  restockResponseSchema,
} from '../schemas/restock.js';

export const restockRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/ai/restock',
    operationId: 'suggestRestock',
    summary:
      'Suggests a quantity and a date for each item that needs an order within 14 days',
    roles: ROLES,
    body: restockRequestSchema,
    maxBodyBytes: MAX_RESTOCK_BYTES,
    response: restockResponseSchema,
    handle: async ({body}) => ({
      suggestions: body.items.flatMap(
        item => suggestRestock(item, body.today) ?? [],
      ),
    }),
  }),
];
