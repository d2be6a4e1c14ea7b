import type {EntityName} from '../../database/entities';
import {
  AUDIT_FIELDS,
  type AuditField,
  type AuditLine,
  type AuditValue,
  FIELD_FORMATS,
  type FieldDescription,
} from '../../domain/auditFields';
import type {Fields, RecordKey, RecordLookup} from './recordLookup';

export interface Difference extends RecordKey {
  /** Null when the earlier values are not known, or the record is new. */
  before: Fields | null;
  after: Fields;
  isCreation: boolean;
}

export interface RecordDescription {
  entity: EntityName;
  title: string;
  fields: FieldDescription[];
}

const MAX_DESCRIBED_RECORDS = 30;
const LINE_ENTITIES: EntityName[] = ['salesLine', 'receiptLine', 'returnLine'];
/** The records that repeat what their document and its lines say. */
const POSTING_ENTITIES: EntityName[] = [
  'batch',
  'roll',
  'stockMove',
  'costEntry',
];

async function describeLines(
  lookup: RecordLookup,
  lines: unknown,
): Promise<AuditLine[] | null> {
  const descriptions: AuditLine[] = [];
  for (const line of Array.isArray(lines) ? lines.map(Object) : []) {
    descriptions.push({
      title: await lookup.getTitle(line),
      quantity: Number(line.quantity) || 0,
      unit: await lookup.findUnit(line),
      unitPrice: typeof line.unitPrice === 'number' ? line.unitPrice : null,
    });
  }
  return descriptions.length > 0 ? descriptions : null;
}

/** The content of a rejected mutation is not validated, so a value can have any type. */
async function describeValue(
  lookup: RecordLookup,
  fields: Fields,
  field: AuditField,
): Promise<AuditValue> {
  const value = fields[field] ?? null;
  switch (FIELD_FORMATS[field]) {
    case 'reference':
      return (
        (await lookup.getTitle(await lookup.findReferenced(fields, field))) ||
        null
      );
    case 'lines':
      return describeLines(lookup, Object(value).lines ?? value);
    default:
      return typeof value === 'number' || typeof value === 'boolean'
        ? value
        : [value].flat().join(', ') || null;
  }
}

async function describeRecord(
  lookup: RecordLookup,
  difference: Difference,
): Promise<RecordDescription> {
  const {entity, before, after, isCreation} = difference;
  const record = {...(await lookup.findFields(difference)), ...after};
  const unit = await lookup.findUnit(record);
  const fields: FieldDescription[] = [];
  for (const field of AUDIT_FIELDS.filter(name => name in after)) {
    const afterValue = await describeValue(lookup, after, field);
    const hasChanged =
      before !== null &&
      field in before &&
      JSON.stringify(before[field]) !== JSON.stringify(after[field]);
    // An empty value is worth showing only when it replaces another.
    if (afterValue || hasChanged || (!before && !isCreation)) {
      fields.push({
        field,
        unit,
        after: afterValue,
        ...(hasChanged && {before: await describeValue(lookup, before, field)}),
      });
    }
  }
  return {entity, title: await lookup.getTitle(record), fields};
}

/** A ledger entry's `amount` is the change of a balance, which says nothing more than the cash that moved. */
function omitRedundantAmount(difference: Difference): Difference {
  const {after} = difference;
  return after.cashAmount
    ? {...difference, after: {...after, amount: null}}
    : difference;
}

/** Describes what a mutation changed. Its first record is its subject, and takes the document's lines. */
export async function describeRecords(
  lookup: RecordLookup,
  [subject, ...others]: Difference[],
): Promise<{records: RecordDescription[]; omittedCount: number}> {
  if (!subject) {
    return {records: [], omittedCount: 0};
  }
  const documentLines = others.filter(({entity}) =>
    LINE_ENTITIES.includes(entity),
  );
  const moves = others.filter(({entity}) => entity === 'stockMove');
  const lines = (documentLines.length > 0 ? documentLines : moves).map(
    ({after}) => after,
  );
  const shownDifferences = [
    lines.length > 0 ? {...subject, after: {...subject.after, lines}} : subject,
    ...others.filter(
      ({entity, after}) =>
        !LINE_ENTITIES.includes(entity) &&
        !POSTING_ENTITIES.includes(entity) &&
        !(subject.isCreation && after.documentId === subject.id),
    ),
  ];
  const records: RecordDescription[] = [];
  for (const difference of shownDifferences.slice(0, MAX_DESCRIBED_RECORDS)) {
    records.push(await describeRecord(lookup, omitRedundantAmount(difference)));
  }
  return {
    records: records.filter(({fields}) => fields.length > 0),
    omittedCount: shownDifferences.length - records.length,
  };
}
