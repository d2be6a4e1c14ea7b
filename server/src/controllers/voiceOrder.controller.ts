import type {Route} from '../routing/route.js';

export const voiceOrderRoutes: Route[] = [];
