import type {ReturnsRoutes} from '../../../models/navigation/returns';
import {ReturnDetailScreen} from '../../screens/returns/returnDetail.screen';
import {ReturnFormScreen} from '../../screens/returns/returnForm.screen';
import {ReturnSourcesScreen} from '../../screens/returns/returnSources.screen';
import {ReturnsScreen} from '../../screens/returns/returns.screen';
import type {StackDefinition} from '../stackDefinition';

export const returnsStack: StackDefinition<ReturnsRoutes> = {
  Returns: {component: ReturnsScreen},
  ReturnSources: {component: ReturnSourcesScreen},
  ReturnForm: {component: ReturnFormScreen},
  ReturnDetail: {component: ReturnDetailScreen},
};
