import Papa from 'papaparse';
import {ApiError} from '../../../errors.js';
import {ENCODINGS, type Encoding} from '../../../schemas/importPreview.js';
import {HEADER_SEARCH_ROW_COUNT, enforceLimit} from './limits.js';
import {type Sheet, type SheetRow, hasValue} from './sheet.js';

const DELIMITERS = [',', ';', '\t'];

type CountHeaders = (cells: string[]) => number;

function decodeText(content: Uint8Array, encoding: Encoding): string {
  const encodingError = new ApiError(
    'unreadableFile',
    `file is not text in the encoding ${encoding}`,
    {reason: 'invalidEncoding', encodings: ENCODINGS},
  );
  const decoder = new TextDecoder(encoding, {fatal: true});
  let text: string;
  try {
    // Without `stream`, Node 20 decodes windows-1252 as Latin-1 and loses € and curly quotes.
    text = decoder.decode(content, {stream: true}) + decoder.decode();
  } catch {
    throw encodingError;
  }
  // UTF-16 text can be valid in another encoding, with a NUL after each ASCII character.
  if (text.includes('\n\0')) {
    throw encodingError;
  }
  return text;
}

/** Selects the delimiter that yields the most known headers. Counting delimiters fails on title rows and decimal commas. */
function selectDelimiter(
  text: string,
  countHeaders: CountHeaders,
): string | undefined {
  const candidates = DELIMITERS.map(delimiter => {
    const {data} = Papa.parse<string[]>(text.slice(0, 65_536), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return {
      delimiter,
      headerCount: Math.max(0, ...data.map(countHeaders)),
      cellCount: data.flat().length,
    };
  });
  candidates.sort(
    (a, b) => b.headerCount - a.headerCount || b.cellCount - a.cellCount,
  );
  return candidates[0]?.delimiter;
}

export function readCsv(
  content: Uint8Array,
  encoding: Encoding,
  countHeaders: CountHeaders,
): Sheet {
  // Papa Parse accepts one kind of line ending per file, and no space before an opening quote.
  const text = decodeText(content, encoding)
    .replace(/\r\n?/g, '\n')
    .replace(/([,;\t]) +(?="[^"])/g, '$1');
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  let cellCount = 0;
  Papa.parse<string[]>(text, {
    delimiter: selectDelimiter(text, countHeaders),
    newline: '\n',
    // Fast mode splits the whole text before the first limit check.
    fastMode: false,
    step({data, errors}) {
      rowNumber += 1;
      cellCount += data.length;
      if (errors.length > 0) {
        throw new ApiError(
          'unreadableFile',
          `row ${rowNumber} has an unbalanced quotation mark`,
          {
            reason: 'unbalancedQuote',
            rowNumber,
          },
        );
      }
      enforceLimit('tooManyColumns', data.length);
      enforceLimit('tooManyCells', cellCount);
      enforceLimit('tooManyRows', rows.length - HEADER_SEARCH_ROW_COUNT);
      const cells = data.map(cell => cell.trim());
      if (cells.some(hasValue)) {
        rows.push({rowNumber, cells});
      }
    },
  });
  return {name: null, rows, mergedRanges: []};
}
