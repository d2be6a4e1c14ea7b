import {desc} from 'drizzle-orm';
import {type Member, memberTable} from '../../database/schema/shop';
import type {QueryContext} from '../context';

export function listStaff({db}: QueryContext): Promise<Member[]> {
  return db
    .select()
    .from(memberTable)
    .orderBy(desc(memberTable.active), memberTable.role, memberTable.name);
}
