import type {staff as english} from '../en/staff';
import type {Translation} from '../messages';

export const staff: Translation<typeof english> = {};
