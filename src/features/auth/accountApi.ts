import type {ApiRequest} from '../../../models';
import {defineServerCommand, defineServerQuery, serverApi} from '../serverApi';

export const accountApi = serverApi.injectEndpoints({
  endpoints: build => ({
    getAccount: defineServerQuery(build, ({client}) =>
      client.requestJson('get', '/account'),
    ),
    changePassword: defineServerCommand(
      build,
      ({client}, body: ApiRequest<'changePassword'>) =>
        client.requestJson('post', '/account/password', {body}),
    ),
    issueRecoveryCode: defineServerCommand(
      build,
      ({client}, body: ApiRequest<'issueRecoveryCode'>) =>
        client.requestJson('post', '/account/recovery-code', {body}),
    ),
    requestResetEmail: defineServerCommand(
      build,
      ({client}, body: ApiRequest<'requestResetEmail'>) =>
        client.requestJson('post', '/auth/reset-email', {body}),
    ),
    resetPassword: defineServerCommand(
      build,
      async (
        {client, dependencies: {deviceName}},
        request: ApiRequest<'resetPassword'>,
      ) =>
        client.setTokens(
          await client.requestJson('post', '/auth/reset-password', {
            body: {...request, deviceName},
          }),
        ),
    ),
    deleteAccount: defineServerCommand(
      build,
      async (runtime, body: ApiRequest<'deleteAccount'>) => {
        // Unsent entries could never be sent afterwards.
        await runtime.getSyncEngine().syncNow();
        const {session} = runtime.getWorkspace();
        await runtime.client.requestJson('post', '/account/delete', {body});
        await runtime.deleteLocalData(session);
      },
    ),
    deleteInactiveAccount: defineServerCommand(
      build,
      ({client}, body: ApiRequest<'deleteInactiveAccount'>) =>
        client.requestJson('post', '/account/delete-inactive', {body}),
    ),
  }),
});
