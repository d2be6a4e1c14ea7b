import {ApiError} from '../../errors.js';
import type {Change} from '../../schemas/sync.js';
import {
  type Permission,
  getPermission,
  matchesRowFilter,
} from '../permissions.js';
import type {Session} from '../session.service.js';
import type {MergedChange} from './mergeChange.js';

/** Runs before the change is merged, so that a refusal reveals nothing about the stored record. */
export function requireWritePermission(
  {role}: Session,
  {entity, fields}: Change,
): Permission {
  const permission = getPermission(role, entity);
  if (permission?.access !== 'write') {
    throw new ApiError('forbidden', `role ${role} may not write ${entity}`, {
      entity,
    });
  }
  const hiddenField = permission.hiddenFields?.find(field => field in fields);
  if (hiddenField) {
    throw new ApiError(
      'forbidden',
      `role ${role} may not write ${entity}.${hiddenField}`,
      {entity, field: hiddenField},
    );
  }
  return permission;
}

export function authorizeMergedChange(
  {role, userId}: Session,
  permission: Permission,
  change: MergedChange,
): void {
  const {entity, before, after, changedFields} = change;
  const isWritableRow = [before ?? after, after].every(
    record =>
      matchesRowFilter(record, permission.rows) &&
      matchesRowFilter(record, permission.writableRows),
  );
  if (!isWritableRow) {
    throw new ApiError(
      'forbidden',
      `role ${role} may not write ${entity} ${after.id}`,
      {entity},
    );
  }
  const readOnlyField = permission.readOnlyFields?.find(field =>
    changedFields.includes(field),
  );
  if (readOnlyField) {
    throw new ApiError(
      'forbidden',
      `role ${role} may not write ${entity}.${readOnlyField}`,
      {entity, field: readOnlyField},
    );
  }
  if (
    role !== 'owner' &&
    changedFields.includes('createdBy') &&
    after.createdBy !== userId
  ) {
    throw new ApiError(
      'forbidden',
      `${entity}.createdBy must be the caller's userId`,
      {entity, field: 'createdBy'},
    );
  }
}
