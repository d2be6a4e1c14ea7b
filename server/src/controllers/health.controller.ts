import * as v from 'valibot';
import {ApiError} from '../errors.js';
import {type Route, definePublicRoute} from '../routing/route.js';

export const healthRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Answers 200 while the database is reachable',
    response: v.object({status: v.literal('ok')}),
    async handle({context}) {
      await context.database.raw('select 1').catch(() => {
        throw new ApiError('unavailable', 'database is unreachable');
      });
      return {status: 'ok' as const};
    },
  }),
];
