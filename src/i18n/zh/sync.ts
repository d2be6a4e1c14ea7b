import type {sync as english} from '../en/sync';
import type {Translation} from '../messages';

export const sync: Translation<typeof english> = {};
