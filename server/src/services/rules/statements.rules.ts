import type {ConsistencyRule} from './rule.js';

export const statementRules: ConsistencyRule[] = [];
