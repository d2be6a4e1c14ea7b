import type {ConsistencyRule} from './rule.js';

export const stocktakeRules: ConsistencyRule[] = [];
