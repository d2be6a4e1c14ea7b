import {listPartyChoices} from '../../services/parties/party.service';
import {
  createParty,
  createPickedProduct,
  getPartyName,
} from '../../services/pickers.service';
import {recordRecentChoice} from '../../services/recentChoices.service';
import {
  defineCommand,
  definePagedQuery,
  defineQuery,
  localApi,
} from '../localApi';

export const pickersApi = localApi.injectEndpoints({
  endpoints: build => ({
    listPartyChoices: definePagedQuery(build, listPartyChoices),
    getPartyName: defineQuery(build, getPartyName),
    createParty: defineCommand(build, createParty),
    createPickedProduct: defineCommand(build, createPickedProduct),
    recordRecentChoice: defineCommand(build, recordRecentChoice),
  }),
});
