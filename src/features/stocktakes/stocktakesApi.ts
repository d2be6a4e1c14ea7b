import {
  countMissingRolls,
  countRoll,
  listCountedLines,
  recordCount,
} from '../../services/stocktakes/count.service';
import {
  getCountProgress,
  listCountSheet,
  getCountableBatch,
} from '../../services/stocktakes/countSheet.service';
import {postStocktake} from '../../services/stocktakes/postStocktake.service';
import {
  cancelStocktake,
  resumeStocktake,
  reviewStocktake,
  startStocktake,
} from '../../services/stocktakes/stocktake.service';
import {
  getStocktake,
  listStocktakes,
} from '../../services/stocktakes/stocktakeList.service';
import {
  getVarianceSummary,
  listCountResults,
} from '../../services/stocktakes/variance.service';
import {
  defineCommand,
  definePagedQuery,
  defineQuery,
  localApi,
} from '../localApi';

export const stocktakesApi = localApi.injectEndpoints({
  endpoints: build => ({
    listStocktakes: definePagedQuery(build, listStocktakes),
    getStocktake: defineQuery(build, getStocktake),
    listCountSheet: definePagedQuery(build, listCountSheet),
    getCountableBatch: defineQuery(build, getCountableBatch),
    listCountedLines: defineQuery(build, listCountedLines),
    getCountProgress: defineQuery(build, getCountProgress),
    listCountResults: definePagedQuery(build, listCountResults),
    getVarianceSummary: defineQuery(build, getVarianceSummary),
    startStocktake: defineCommand(build, startStocktake),
    recordCount: defineCommand(build, recordCount),
    countRoll: defineCommand(build, countRoll),
    countMissingRolls: defineCommand(build, countMissingRolls),
    reviewStocktake: defineCommand(build, reviewStocktake),
    resumeStocktake: defineCommand(build, resumeStocktake),
    cancelStocktake: defineCommand(build, cancelStocktake),
    postStocktake: defineCommand(build, postStocktake),
  }),
});
