import type {reminders as english} from '../en/reminders';
import type {Translation} from '../messages';

export const reminders: Translation<typeof english> = {};
