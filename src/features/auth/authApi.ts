import type {ApiRequest} from '../../../models';
import {defineServerCommand, serverApi} from '../serverApi';

const SIGN_OUT_TIMEOUT_MS = 3000;

export const authApi = serverApi.injectEndpoints({
  endpoints: build => ({
    signUp: defineServerCommand(
      build,
      async (
        {client, dependencies: {deviceName}},
        request: ApiRequest<'signUp'>,
      ) =>
        client.setTokens(
          await client.requestJson('post', '/auth/signup', {
            body: {...request, deviceName},
          }),
        ),
    ),
    signIn: defineServerCommand(
      build,
      async (
        {client, dependencies: {deviceName}},
        request: ApiRequest<'logIn'>,
      ) =>
        client.setTokens(
          await client.requestJson('post', '/auth/login', {
            body: {...request, deviceName},
          }),
        ),
    ),
    signOut: defineServerCommand(build, async ({client}) => {
      // Signing out also works offline. The device then stays listed until the owner revokes it.
      await client
        .requestJson('post', '/auth/logout', {timeoutMs: SIGN_OUT_TIMEOUT_MS})
        .catch(() => {});
      await client.setTokens(null);
    }),
  }),
});
