import type {processing as english} from '../en/processing';
import type {Translation} from '../messages';

export const processing: Translation<typeof english> = {};
