import {
  getAdjustmentDetails,
  listAdjustments,
} from '../../services/adjustments/adjustmentList.service';
import {postAdjustment} from '../../services/adjustments/postAdjustment.service';
import {
  defineCommand,
  definePagedQuery,
  defineQuery,
  localApi,
} from '../localApi';

export const adjustmentsApi = localApi.injectEndpoints({
  endpoints: build => ({
    listAdjustments: definePagedQuery(build, listAdjustments),
    getAdjustmentDetails: defineQuery(build, getAdjustmentDetails),
    postAdjustment: defineCommand(build, postAdjustment),
  }),
});
