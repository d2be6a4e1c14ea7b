import type {ProcessingRoutes} from '../../../models/navigation/processing';
import {ProcessingDetailScreen} from '../../screens/processing/processingDetail.screen';
import {ProcessingFormScreen} from '../../screens/processing/processingForm.screen';
import {ProcessingOrdersScreen} from '../../screens/processing/processingOrders.screen';
import {BatchTraceScreen} from '../../screens/trace/batchTrace.screen';
import type {StackDefinition} from '../stackDefinition';

export const processingStack: StackDefinition<ProcessingRoutes> = {
  ProcessingOrders: {
    component: ProcessingOrdersScreen,
    permission: 'manageStock',
  },
  ProcessingForm: {component: ProcessingFormScreen, permission: 'manageStock'},
  ProcessingDetail: {
    component: ProcessingDetailScreen,
    permission: 'manageStock',
  },
  BatchTrace: {component: BatchTraceScreen},
};
