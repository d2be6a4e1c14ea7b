import type {ConsistencyRule} from './rule.js';

export const processingRules: ConsistencyRule[] = [];
