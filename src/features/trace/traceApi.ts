import {getBatchTrace} from '../../services/trace/batchTrace.service';
import {defineQuery, localApi} from '../localApi';

export const traceApi = localApi.injectEndpoints({
  endpoints: build => ({getBatchTrace: defineQuery(build, getBatchTrace)}),
});
