import {v5 as deriveId} from 'uuid';
import type {Change} from '../../../models';
import type {ImportPreview} from '../../api/spreadsheets';
import {buildCreation} from '../../database/changes';
import type {EntityName, NewRecord} from '../../database/entities';
import {normalizeText} from '../../utils/text';
import type {CommandContext} from '../context';

export const IMPORT_KINDS = ['products', 'customers', 'suppliers'] as const;
export type ImportKind = ImportPreview['kind'];
export type ImportRow<Kind extends ImportKind = ImportKind> = Extract<
  ImportPreview,
  {kind: Kind}
>['rows'][number];
export type ImportField = NonNullable<ImportPreview['mapping'][number]>;

/** The server's codes, and those that only the phone can find. */
export type RowErrorCode =
  | ImportPreview['errors'][number]['code']
  | 'differentProduct'
  | 'overlappingStock'
  | 'tooManyColours';

/** What an import does with one row. */
export type RowPlan =
  | {status: 'ready'; buildChanges(context: CommandContext): Change[]}
  | {status: 'existing'; existingName: string}
  | {status: 'invalid'; code: RowErrorCode; field: ImportField; value: string};

/** Folds the case, character width and spacing of the texts that identify a record. */
export function buildKey(...parts: string[]): string {
  return parts.map(part => normalizeText(part).replace(/\s+/g, ' ')).join('\n');
}

/** Every phone derives the same id for the record that `key` identifies within `parentId`. */
export function deriveRecordId(
  parentId: string,
  entity: EntityName,
  key: string,
): string {
  return deriveId(`${entity}\n${key}`, parentId);
}

/** A creation that the server rejects as a conflict, instead of merging it, when `record.id` exists. */
export function buildExclusiveCreation<Name extends EntityName>(
  entity: Name,
  record: NewRecord<Name> & {id: string},
): Change {
  return {...buildCreation(entity, record), expectedVersion: null};
}
