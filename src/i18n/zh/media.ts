import type {media as english} from '../en/media';
import type {Translation} from '../messages';

export const media: Translation<typeof english> = {};
