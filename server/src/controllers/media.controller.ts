import type {Route} from '../routing/route.js';

export const mediaRoutes: Route[] = [];
