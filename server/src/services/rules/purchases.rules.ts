import type {ConsistencyRule} from './rule.js';

export const purchaseRules: ConsistencyRule[] = [];
