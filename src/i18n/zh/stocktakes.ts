import type {stocktakes as english} from '../en/stocktakes';
import type {Translation} from '../messages';

export const stocktakes: Translation<typeof english> = {};
