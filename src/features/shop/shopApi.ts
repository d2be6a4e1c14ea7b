import {listAlerts} from '../../services/alerts.service';
import {getSetupProgress} from '../../services/shop/setup.service';
import {
  getMillisecondsUntilMidnight,
  getShopProfile,
  updateShop,
} from '../../services/shop/shop.service';
import {defineCommand, defineQuery, localApi} from '../localApi';

export const shopApi = localApi.injectEndpoints({
  endpoints: build => ({
    getShopProfile: defineQuery(build, getShopProfile),
    getMillisecondsUntilMidnight: defineQuery(
      build,
      getMillisecondsUntilMidnight,
    ),
    getSetupProgress: defineQuery(build, getSetupProgress),
    listAlerts: defineQuery(build, listAlerts),
    updateShop: defineCommand(build, updateShop),
  }),
});
