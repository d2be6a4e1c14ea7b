import {lastBackup} from '../../sync/backup';
import {getOutboxCounts} from '../../sync/syncState';
import {defineQuery, localApi} from '../localApi';

export const syncApi = localApi.injectEndpoints({
  endpoints: build => ({
    getOutboxCounts: defineQuery(build, getOutboxCounts),
    getLastBackup: defineQuery(build, lastBackup.read),
  }),
});
