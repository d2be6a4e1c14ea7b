import {ApiError} from '../../../errors.js';
import {
  type ImportField,
  type ImportKind,
  getImportFields,
} from '../../../schemas/importRows.js';
import {isUnitText} from '../cells/numberParsers.js';
import {CURRENCY_SIGN} from '../cells/numberText.js';
import {createLookup} from '../cells/vocabulary.js';
import {type CellValue, formatCell} from '../files/sheet.js';
import {HEADER_TERMS} from './headerTerms.js';

/** The field of each column, or null for an ignored column. */
export type Mapping = (ImportField | null)[];

interface HeaderMatch {
  field: ImportField;
  rank: number;
}

/** Splits `单价(元/米)`, `Width cm` or `Price per kg` into the name and its annotations. */
function splitHeader(header: CellValue): string[] {
  return formatCell(header)
    .normalize('NFKC')
    .split(/[()[\]【】/]| per |(?=cm$)/i)
    .filter(part => part.trim() !== '');
}

/** Returns the unit that `header` names after its name, or an empty string. */
export function findHeaderUnit(header: CellValue): string {
  const annotations = splitHeader(header)
    .slice(1)
    .map(annotation => annotation.replace(CURRENCY_SIGN, ''));
  return [annotations.join('/'), ...annotations].find(isUnitText) ?? '';
}

/** Lists the texts that can name the field: the whole header, its name, and each language of `货号 Code`. */
function listHeaderNames(header: CellValue): string[] {
  const [name = ''] = splitHeader(header);
  return [
    formatCell(header),
    name,
    name.replace(/\P{Script=Han}/gu, ''),
    name.replace(/\p{Script=Han}/gu, ''),
  ];
}

export function createMappingDetector(
  kind: ImportKind,
): (headers: CellValue[]) => Mapping {
  const findMatch = createLookup(
    Object.entries(HEADER_TERMS[kind]).flatMap(([field, terms]) =>
      terms
        .split(',')
        .map((term, rank): [HeaderMatch, string] => [
          {field: field as ImportField, rank},
          term,
        ]),
    ),
  );
  return headers => {
    const mapping: Mapping = headers.map(() => null);
    const matches = headers.flatMap((header, index) => {
      const match = listHeaderNames(header).map(findMatch).find(Boolean);
      return match ? {...match, index} : [];
    });
    for (const {field, index} of matches.sort((a, b) => a.rank - b.rank)) {
      if (!mapping.includes(field)) {
        mapping[index] = field;
      }
    }
    return mapping;
  };
}

export function countMappedColumns(mapping: Mapping): number {
  return mapping.filter(field => field !== null).length;
}

/** Parses the `mapping` query parameter. Columns past its end are ignored. */
export function parseMapping(
  text: string,
  kind: ImportKind,
  columnCount: number,
): Mapping {
  const mapping: Mapping = new Array(columnCount).fill(null);
  for (const [index, name] of text.split(',').entries()) {
    const field = getImportFields(kind).find(candidate => candidate === name);
    if (field && index < columnCount && !mapping.includes(field)) {
      mapping[index] = field;
    } else if (name !== '') {
      throw new ApiError(
        'invalidRequest',
        `mapping: must assign distinct fields of ${kind} to ${columnCount} columns, received "${name}" at index ${index}`,
        {field: 'mapping'},
      );
    }
  }
  return mapping;
}
