import {LEDGER_PERMISSIONS} from '../../domain/ledger';
import type {Permission} from '../../domain/permissions';
import {
  buildProcessingQuery,
  buildPurchaseLinesQuery,
  buildReceiptLinesQuery,
  buildReturnLinesQuery,
} from './documentSheets';
import {buildCashBookQuery, buildLedgerQuery} from './ledgerSheets';
import {
  buildCustomersQuery,
  buildPayablesQuery,
  buildReceivablesQuery,
  buildSuppliersQuery,
} from './partySheets';
import {buildSalesLinesQuery, buildSalesOrdersQuery} from './salesSheets';
import type {SheetOptions, SheetQuery} from './sheetQuery';
import {buildStockMovesQuery, buildStockQuery} from './stockSheets';

export const EXPORT_KINDS = [
  'stock',
  'salesLines',
  'receivables',
  'payables',
  'cashBook',
  'customers',
  'suppliers',
  'shop',
] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const FILE_FORMATS = ['xlsx', 'csv'] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];

interface ExportDefinition {
  permission?: Permission;
  hasPeriod?: boolean;
  sheets: ((options: SheetOptions) => SheetQuery)[];
}

export const EXPORT_DEFINITIONS: Record<ExportKind, ExportDefinition> = {
  stock: {sheets: [buildStockQuery]},
  salesLines: {
    permission: 'sell',
    hasPeriod: true,
    sheets: [buildSalesLinesQuery],
  },
  receivables: {
    permission: LEDGER_PERMISSIONS.customer,
    sheets: [buildReceivablesQuery],
  },
  payables: {
    permission: LEDGER_PERMISSIONS.supplier,
    sheets: [buildPayablesQuery],
  },
  cashBook: {permission: 'sell', hasPeriod: true, sheets: [buildCashBookQuery]},
  customers: {
    permission: LEDGER_PERMISSIONS.customer,
    sheets: [buildCustomersQuery],
  },
  suppliers: {
    permission: LEDGER_PERMISSIONS.supplier,
    sheets: [buildSuppliersQuery],
  },
  shop: {
    permission: 'manageShop',
    hasPeriod: true,
    sheets: [
      buildStockQuery,
      buildCustomersQuery,
      buildSuppliersQuery,
      buildReceivablesQuery,
      buildPayablesQuery,
      buildSalesOrdersQuery,
      buildSalesLinesQuery,
      buildPurchaseLinesQuery,
      buildReceiptLinesQuery,
      buildReturnLinesQuery,
      buildProcessingQuery,
      buildStockMovesQuery,
      buildLedgerQuery,
      buildCashBookQuery,
    ],
  },
};

/** A CSV file holds only one sheet. */
export function listFileFormats(kind: ExportKind): readonly FileFormat[] {
  return EXPORT_DEFINITIONS[kind].sheets.length > 1 ? ['xlsx'] : FILE_FORMATS;
}
