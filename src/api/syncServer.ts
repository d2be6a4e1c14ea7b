import {io} from 'socket.io-client';
import type {ApiRequest, ApiResponse, Mutation} from '../../models';
import type {ApiClient} from './client';

export type PushRequest = Omit<ApiRequest<'pushMutations'>, 'mutations'> & {
  mutations: Mutation[];
};

export interface ChangeSubscription {
  /** Reconnects after the server refused an expired access token. */
  reconnect(): void;
  close(): void;
}

export interface SyncServer {
  pushMutations(request: PushRequest): Promise<ApiResponse<'pushMutations'>>;
  pullRecords(since?: string): Promise<ApiResponse<'pullRecords'>>;
  /** Calls `listener` whenever the server may have changes to pull. */
  subscribeToChanges(listener: () => void): ChangeSubscription;
}

export function createSyncServer(client: ApiClient): SyncServer {
  return {
    pushMutations: body => client.requestJson('post', '/sync/push', {body}),
    pullRecords: since =>
      client.requestJson('get', '/sync/pull', {query: {since}}),
    subscribeToChanges(listener) {
      const socket = io(client.apiUrl, {
        transports: ['websocket'],
        forceNew: true,
        auth: provideCredentials =>
          provideCredentials({token: client.accessToken}),
      });
      socket
        .on('connect', listener)
        .on('changes', listener)
        .on('disconnect', listener);
      return {
        reconnect() {
          if (!socket.active) {
            socket.connect();
          }
        },
        close() {
          socket.off().close();
        },
      };
    },
  };
}
