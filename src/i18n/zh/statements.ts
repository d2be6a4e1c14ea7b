import type {statements as english} from '../en/statements';
import type {Translation} from '../messages';

export const statements: Translation<typeof english> = {};
