import type {restock as english} from '../en/restock';
import type {Translation} from '../messages';

export const restock: Translation<typeof english> = {};
