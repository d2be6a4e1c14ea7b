import type {Shop} from '../database/schema/shop';
import type {Reader, Transaction} from '../database/transaction';
import type {BusinessDate} from '../domain/dates';
import {AppError} from '../domain/errors';
import {type Permission, hasPermission} from '../domain/permissions';
import type {Session} from '../domain/session';

export interface QueryContext extends Reader {
  session: Session;
  shop: Shop;
  /** Epoch milliseconds, corrected by the server's clock. It increases with every command. */
  now: number;
  today: BusinessDate;
}

/** A command reads, validates and writes in one transaction, and may call other commands with its context. */
export type CommandContext = QueryContext & Transaction;

export type Query<Input, Result> = (
  context: QueryContext,
  input: Input,
) => Promise<Result>;
export type Command<Input, Result> = (
  context: CommandContext,
  input: Input,
) => Promise<Result>;

export interface Page {
  limit: number;
  offset: number;
}

export function requirePermission(
  {session}: QueryContext,
  permission: Permission,
): void {
  if (!hasPermission(session.role, permission)) {
    throw new AppError('forbidden');
  }
}
