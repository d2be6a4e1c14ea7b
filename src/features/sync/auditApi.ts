import {acceptRejectedChange} from '../../services/audit/acceptRejected.service';
import {
  listAuditAuthors,
  listAuditEntries,
} from '../../services/audit/auditLog.service';
import {getMutationDetails} from '../../services/audit/mutationDetails.service';
import {
  discardRejectedChange,
  listRejectedChanges,
  retryRejectedChange,
} from '../../services/audit/rejectedChanges.service';
import {
  defineCommand,
  definePagedQuery,
  defineQuery,
  localApi,
} from '../localApi';

export const auditApi = localApi.injectEndpoints({
  endpoints: build => ({
    listAuditEntries: definePagedQuery(build, listAuditEntries),
    listAuditAuthors: defineQuery(build, listAuditAuthors),
    getMutationDetails: defineQuery(build, getMutationDetails),
    acceptRejectedChange: defineCommand(build, acceptRejectedChange),
    listRejectedChanges: definePagedQuery(build, listRejectedChanges),
    retryRejectedChange: defineCommand(build, retryRejectedChange),
    discardRejectedChange: defineCommand(build, discardRejectedChange),
  }),
});
