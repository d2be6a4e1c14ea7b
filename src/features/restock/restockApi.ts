import {getRestockInputs} from '../../services/restock/restockItems.service';
import {planRestock} from '../../services/restock/restockPlan.service';
import {defineServerQuery, serverApi} from '../serverApi';

export const restockApi = serverApi.injectEndpoints({
  endpoints: build => ({
    getRestockPlan: defineServerQuery(build, async runtime =>
      planRestock(
        runtime.remote.restockAdvisor,
        await runtime.getWorkspace().runQuery(getRestockInputs, undefined),
      ),
    ),
  }),
});
