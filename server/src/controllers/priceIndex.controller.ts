import type {Route} from '../routing/route.js';

export const priceIndexRoutes: Route[] = [];
