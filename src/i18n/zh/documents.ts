import type {documents as english} from '../en/documents';
import type {Translation} from '../messages';

export const documents: Translation<typeof english> = {};
