import type {spreadsheets as english} from '../en/spreadsheets';
import type {Translation} from '../messages';

export const spreadsheets: Translation<typeof english> = {};
