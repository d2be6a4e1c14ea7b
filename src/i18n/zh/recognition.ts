import type {recognition as english} from '../en/recognition';
import type {Translation} from '../messages';

export const recognition: Translation<typeof english> = {};
