import {getOutboxCounts} from '../../sync/syncState';
import {defineQuery, localApi} from '../localApi';

export const syncApi = localApi.injectEndpoints({
  endpoints: build => ({
    getOutboxCounts: defineQuery(build, getOutboxCounts),
  }),
});
