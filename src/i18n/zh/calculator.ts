import type {calculator as english} from '../en/calculator';
import type {Translation} from '../messages';

export const calculator: Translation<typeof english> = {};
