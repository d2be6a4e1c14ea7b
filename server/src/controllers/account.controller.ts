import type {Route} from '../routing/route.js';

export const accountRoutes: Route[] = [];
