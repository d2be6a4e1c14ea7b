import type {ApiRequest} from '../../../models';
import {listStaff} from '../../services/shop/member.service';
import {defineQuery, localApi} from '../localApi';
import {defineServerCommand, defineServerQuery, serverApi} from '../serverApi';

export const membersApi = localApi.injectEndpoints({
  endpoints: build => ({listStaff: defineQuery(build, listStaff)}),
});

export const staffApi = serverApi.injectEndpoints({
  endpoints: build => ({
    listInvites: defineServerQuery(build, ({client}) =>
      client.requestJson('get', '/invites'),
    ),
    createInvite: defineServerCommand(
      build,
      ({client}, body: ApiRequest<'createInvite'>) =>
        client.requestJson('post', '/auth/invite', {body}),
    ),
    cancelInvite: defineServerCommand(build, ({client}, id: string) =>
      client.requestJson('delete', '/invites/{id}', {path: {id}}),
    ),
    updateMember: defineServerCommand(
      build,
      async (
        runtime,
        {id, ...body}: ApiRequest<'updateMember'> & {id: string},
      ) => {
        await runtime.client.requestJson('patch', '/members/{id}', {
          path: {id},
          body,
        });
        runtime.getSyncEngine().requestSync();
      },
    ),
    issueResetCode: defineServerCommand(build, ({client}, id: string) =>
      client.requestJson('post', '/members/{id}/reset-code', {path: {id}}),
    ),
    listDevices: defineServerQuery(build, ({client}) =>
      client.requestJson('get', '/devices'),
    ),
    revokeDevice: defineServerCommand(build, ({client}, id: string) =>
      client.requestJson('delete', '/devices/{id}', {path: {id}}),
    ),
  }),
});
