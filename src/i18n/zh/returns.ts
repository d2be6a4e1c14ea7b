import type {returns as english} from '../en/returns';
import type {Translation} from '../messages';

export const returns: Translation<typeof english> = {};
