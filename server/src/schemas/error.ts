import * as v from 'valibot';
import {ERROR_CODES} from '../errors.js';

export const errorSchema = v.object({
  code: v.picklist(ERROR_CODES),
  message: v.string(),
  details: v.optional(v.record(v.string(), v.unknown())),
});
