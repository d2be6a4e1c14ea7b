import {
  changeRefundMethod,
  recordPayout,
  reversePayout,
} from '../../services/returns/payout.service';
import {postReturn} from '../../services/returns/postReturn.service';
import {getReturnDetails} from '../../services/returns/returnDetails.service';
import {listReturns} from '../../services/returns/returnList.service';
import {getReturnSource} from '../../services/returns/returnSource.service';
import {listReturnSources} from '../../services/returns/sourceList.service';
import {
  defineCommand,
  definePagedQuery,
  defineQuery,
  localApi,
} from '../localApi';

export const returnsApi = localApi.injectEndpoints({
  endpoints: build => ({
    listReturns: definePagedQuery(build, listReturns),
    listReturnSources: definePagedQuery(build, listReturnSources),
    getReturnSource: defineQuery(build, getReturnSource),
    getReturnDetails: defineQuery(build, getReturnDetails),
    postReturn: defineCommand(build, postReturn),
    recordPayout: defineCommand(build, recordPayout),
    reversePayout: defineCommand(build, reversePayout),
    changeRefundMethod: defineCommand(build, changeRefundMethod),
  }),
});
