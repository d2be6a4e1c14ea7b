import type {CacheDefinition} from './definition';

export const analysisCaches: CacheDefinition[] = [];
