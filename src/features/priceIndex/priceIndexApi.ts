import {listOwnPrices} from '../../services/priceIndex/ownPrices.service';
import {
  getCachedPriceIndex,
  refreshPriceIndex,
} from '../../services/priceIndex/priceIndex.service';
import {defineQuery, localApi} from '../localApi';
import {defineServerQuery, serverApi} from '../serverApi';

export const priceIndexApi = localApi.injectEndpoints({
  endpoints: build => ({
    getCachedPriceIndex: defineQuery(build, getCachedPriceIndex),
    listOwnPrices: defineQuery(build, listOwnPrices),
  }),
});

export const priceIndexServerApi = serverApi.injectEndpoints({
  endpoints: build => ({
    refreshPriceIndex: defineServerQuery(build, runtime =>
      refreshPriceIndex(
        runtime.getWorkspace(),
        runtime.remote.priceIndexSource,
      ),
    ),
  }),
});
