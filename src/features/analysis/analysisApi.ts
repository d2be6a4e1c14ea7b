import {getAbcReport} from '../../services/analysis/abc.service';
import {getPlantSummary} from '../../services/analysis/plantSummary.service';
import {getProfitAnalysis} from '../../services/analysis/profitAnalysis.service';
import {getRatingSuggestion} from '../../services/analysis/ratingSuggestion.service';
import {
  findCustomerSegment,
  isScoringDue,
  listSegmentCounts,
  scoreCustomers,
} from '../../services/analysis/rfm.service';
import {
  getSalesComparison,
  getSalesTrend,
} from '../../services/analysis/salesSummary.service';
import {listTopCustomers} from '../../services/analysis/topCustomers.service';
import {defineCommand, defineQuery, localApi} from '../localApi';

export const analysisApi = localApi.injectEndpoints({
  endpoints: build => ({
    getSalesComparison: defineQuery(build, getSalesComparison),
    getSalesTrend: defineQuery(build, getSalesTrend),
    listTopCustomers: defineQuery(build, listTopCustomers),
    getPlantSummary: defineQuery(build, getPlantSummary),
    getProfitAnalysis: defineQuery(build, getProfitAnalysis),
    getAbcReport: defineQuery(build, getAbcReport),
    isScoringDue: defineQuery(build, isScoringDue),
    findCustomerSegment: defineQuery(build, findCustomerSegment),
    listSegmentCounts: defineQuery(build, listSegmentCounts),
    getRatingSuggestion: defineQuery(build, getRatingSuggestion),
    scoreCustomers: defineCommand(build, scoreCustomers),
  }),
});
