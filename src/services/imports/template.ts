import type {Worksheet} from '../../api/spreadsheets';
import {type Language, MESSAGES, type Messages} from '../../i18n/messages';
import {IMPORT_FIELDS, getFieldColumn} from './importFields';
import type {ImportField, ImportKind} from './importPlan';

type ExampleRow = Partial<Record<ImportField, string | number>>;

function listExampleRows({
  common,
  spreadsheets,
}: Messages): Record<ImportKind, ExampleRow[]> {
  const {examples, dueBases, booleans} = spreadsheets;
  const twill = {
    code: '008',
    name: examples.twill,
    unit: common.units.m,
    listPrice: 24.5,
    cost: 18,
    widthCm: 150,
    gsm: 200,
  };
  const navyBatch = {...twill, colour: examples.navy, batchNumber: 'A12'};
  return {
    products: [
      {...navyBatch, rollNumber: 1, openingStock: 98.5},
      {...navyBatch, rollNumber: 2, openingStock: 102.3},
      {...twill, colour: examples.white, batchNumber: 'A13', openingStock: 350},
    ],
    customers: [
      {
        name: examples.customer,
        phone: '13800000000',
        openingBalance: 8000,
        dueDays: 30,
        dueBasis: dueBases.monthEnd,
        creditLimit: 50000,
        creditRating: 'B',
        remind: booleans.yes,
      },
    ],
    suppliers: [
      {
        name: examples.supplier,
        phone: '13900000000',
        openingBalance: 6000,
        dueDays: 30,
        dueBasis: dueBases.orderDate,
        isProcessor: booleans.no,
        leadTimeDays: 7,
      },
    ],
  };
}

export function buildTemplate(kind: ImportKind, language: Language): Worksheet {
  const messages = MESSAGES[language];
  const fields: ImportField[] = IMPORT_FIELDS[kind];
  return {
    name: messages.spreadsheets.import.kinds[kind],
    headers: fields.map(
      field => messages.spreadsheets.columns[getFieldColumn(kind, field)],
    ),
    rows: listExampleRows(messages)[kind].map(row =>
      fields.map(field => row[field] ?? null),
    ),
  };
}
