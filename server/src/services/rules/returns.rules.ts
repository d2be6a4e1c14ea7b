import type {ConsistencyRule} from './rule.js';

export const returnRules: ConsistencyRule[] = [];
