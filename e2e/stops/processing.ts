import {fillField, scrollToEnd} from '../support/preview';
import type {TourStop} from '../support/tour';

/** A stop whose steps start at the list of processing orders. */
function defineStop(
  name: string,
  route: TourStop['route'],
  getSteps: TourStop['getSteps'],
  roles: TourStop['roles'] = ['owner', 'plant'],
): TourStop {
  return {
    name,
    route,
    roles,
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.ProcessingOrders,
      ...getSteps(messages),
    ],
  };
}

export const processingStops: TourStop[] = [
  defineStop('processing', 'ProcessingOrders', () => []),
  defineStop('processing-form', 'ProcessingForm', ({processing}) => [
    /^285 /,
    processing.reviewAndSend,
  ]),
  defineStop('processing-form-end', 'ProcessingForm', ({processing}) => [
    /^285 /,
    processing.reviewAndSend,
    processing.feeBases.perInputUnit,
    scrollToEnd,
  ]),
  defineStop('processing-detail', 'ProcessingDetail', ({processing}) => [
    processing.states.partReceived,
  ]),
  defineStop('processing-detail-end', 'ProcessingDetail', ({processing}) => [
    processing.states.partReceived,
    page => page.getByText(processing.close.title, {exact: true}).hover(),
    scrollToEnd,
  ]),
  defineStop('processing-completed', 'ProcessingDetail', ({processing}) => [
    /^940 /,
    page => page.getByText(processing.unused.title).scrollIntoViewIfNeeded(),
  ]),
  defineStop(
    'processing-receive',
    'ProcessingDetail',
    ({processing, common}) => [
      processing.states.partReceived,
      processing.receive.title,
      page => fillField(page, common.quantity, '290'),
    ],
  ),
  defineStop('processing-unused', 'ProcessingDetail', ({processing}) => [
    processing.states.inProcess,
    processing.unused.title,
  ]),
  defineStop('processing-extra', 'ProcessingDetail', ({processing}) => [
    processing.states.inProcess,
    processing.extra.title,
  ]),
  defineStop('processing-cancel', 'ProcessingDetail', ({processing}) => [
    processing.states.inProcess,
    processing.cancel.title,
  ]),
  defineStop('processing-trace', 'BatchTrace', ({processing}) => [
    /^940 /,
    /^Greige twill/,
    page => page.getByText(processing.trace.destinations).waitFor(),
  ]),
  defineStop(
    'processing-trace-cost',
    'BatchTrace',
    ({processing}) => [/^940 /, / G2$/, processing.trace.costSources],
    ['owner'],
  ),
];
