import * as v from 'valibot';
import {catalogueEntities} from './entities/catalogue.js';
import {partyEntities} from './entities/parties.js';
import {
  countSchema,
  moneySchema,
  textSchema,
  unsignedQuantitySchema,
} from './primitives.js';

export const IMPORT_KINDS = ['products', 'customers', 'suppliers'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

const {product} = catalogueEntities;
const {customer, supplier} = partyEntities;

/** What a customer owes, or what a supplier is owed. Negative for an advance. */
const openingBalanceSchema = v.optional(moneySchema, 0);

/** A blank cell takes the default of the entity's field. */
export const importRowSchemas = {
  /** A product spans several rows when it has stock in several colours, batches or rolls. */
  products: v.object({
    ...v.omit(product.creationSchema, ['photoKey', 'archived']).entries,
    colour: v.optional(textSchema, ''),
    batchNumber: v.optional(textSchema, ''),
    rollNumber: v.nullish(countSchema, null),
    openingStock: v.optional(unsignedQuantitySchema, 0),
  }),
  customers: v.object({
    ...v.omit(customer.creationSchema, ['archived']).entries,
    openingBalance: openingBalanceSchema,
  }),
  suppliers: v.object({
    ...v.omit(supplier.creationSchema, ['archived']).entries,
    openingBalance: openingBalanceSchema,
  }),
};

export type ImportRow<Kind extends ImportKind = ImportKind> = v.InferOutput<
  (typeof importRowSchemas)[Kind]
>;
export type ImportField = {
  [Kind in ImportKind]: keyof ImportRow<Kind>;
}[ImportKind];

export function getImportFields(kind: ImportKind): ImportField[] {
  return Object.keys(importRowSchemas[kind].entries) as ImportField[];
}

export function getRequiredFields(kind: ImportKind): ImportField[] {
  return Object.entries(importRowSchemas[kind].entries)
    .filter(([, schema]) => !v.is(schema, undefined))
    .map(([field]) => field as ImportField);
}
