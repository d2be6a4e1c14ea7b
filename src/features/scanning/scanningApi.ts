import {resolveScan} from '../../services/scanning/scan.service';
import {defineQuery, localApi} from '../localApi';

export const scanningApi = localApi.injectEndpoints({
  endpoints: build => ({resolveScan: defineQuery(build, resolveScan)}),
});
