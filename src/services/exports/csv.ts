import type Papa from 'papaparse';
import type {Worksheet} from '../../api/spreadsheets';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** The library's default pattern misses a text that has a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** A text that a spreadsheet would evaluate gets a leading apostrophe. Numbers are written as they are. */
export function formatCsv({headers, rows}: Worksheet): string {
  // The inline `require` keeps the library out of start-up.
  const {unparse}: typeof Papa = require('papaparse');
  return (
    BYTE_ORDER_MARK +
    unparse([headers, ...rows], {escapeFormulae: FORMULA_PREFIX})
  );
}
