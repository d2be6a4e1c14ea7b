import type {CacheDefinition} from './definition';

export const costCaches: CacheDefinition[] = [];
