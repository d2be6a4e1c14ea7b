import type {Knex} from 'knex';
import {ApiError} from '../../errors.js';
import type {EntityFields, EntityRecord} from '../../schemas/entities/index.js';
import type {Author} from '../sync/logEntry.js';
import {commitServerMutation} from '../sync/serverMutation.js';

export type Member = EntityRecord<'member'> & {version: string | null};

/** Throws `notFound` also for a member whose account is deleted. */
export async function getMember(
  database: Knex,
  shopId: string,
  memberId: string,
): Promise<Member> {
  const member: Member | undefined = await database('member')
    .where({shopId, id: memberId})
    .whereNotNull('login')
    .first();
  if (!member) {
    throw new ApiError('notFound', `member ${memberId} does not exist`);
  }
  return member;
}

export async function requireActiveMember(
  database: Knex,
  shopId: string,
  memberId: string,
): Promise<void> {
  const member = await getMember(database, shopId, memberId);
  if (!member.active) {
    throw new ApiError('memberInactive', `member ${memberId} is deactivated`);
  }
}

export async function isLastOwner(
  database: Knex,
  shopId: string,
  memberId: string,
): Promise<boolean> {
  const ownerIds: string[] = await database('member')
    .where({shopId, role: 'owner', active: true})
    .pluck('id');
  return ownerIds.length === 1 && ownerIds[0] === memberId;
}

/**
 * Writes `fields` as a locked change, so that it wins whatever the clocks of the server processes say. It also deletes
 * the codes that `member` issued, with which a former owner could regain access.
 */
export async function commitMemberChange(
  transaction: Knex.Transaction,
  author: Author & {shopId: string},
  action: string,
  member: Member,
  fields: Partial<EntityFields<'member'>>,
): Promise<void> {
  await commitServerMutation(transaction, author, action, [
    {entity: 'member', id: member.id, fields, expectedVersion: member.version},
  ]);
  await transaction('invite')
    .where({shopId: author.shopId, createdBy: member.id})
    .delete();
  await transaction('resetCode').where({createdBy: member.id}).delete();
}
