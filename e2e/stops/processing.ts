import {fillField, scrollToEnd} from '../support/preview';
import type {TourStop} from '../support/tour';

/** A stop whose steps start at the list of processing orders. */
function defineStop(
  name: string,
  getSteps: TourStop['getSteps'],
  roles: TourStop['roles'] = ['owner', 'plant'],
): TourStop {
  return {
    name,
    roles,
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.ProcessingOrders,
      ...getSteps(messages),
    ],
  };
}

export const processingStops: TourStop[] = [
  defineStop('processing', () => []),
  defineStop('processing-form', ({processing}) => [
    /^285 /,
    processing.reviewAndSend,
  ]),
  defineStop('processing-form-end', ({processing}) => [
    /^285 /,
    processing.reviewAndSend,
    processing.feeBases.perInputUnit,
    scrollToEnd,
  ]),
  defineStop('processing-detail', ({processing}) => [
    processing.states.partReceived,
  ]),
  defineStop('processing-detail-end', ({processing}) => [
    processing.states.partReceived,
    page => page.getByText(processing.close.title, {exact: true}).hover(),
    scrollToEnd,
  ]),
  defineStop('processing-completed', ({processing}) => [
    /^940 /,
    page => page.getByText(processing.unused.title).scrollIntoViewIfNeeded(),
  ]),
  defineStop('processing-receive', ({processing, common}) => [
    processing.states.partReceived,
    processing.receive.title,
    page => fillField(page, common.quantity, '290'),
  ]),
  defineStop('processing-unused', ({processing}) => [
    processing.states.inProcess,
    processing.unused.title,
  ]),
  defineStop('processing-extra', ({processing}) => [
    processing.states.inProcess,
    processing.extra.title,
  ]),
  defineStop('processing-cancel', ({processing}) => [
    processing.states.inProcess,
    processing.cancel.title,
  ]),
  defineStop('processing-trace', ({processing}) => [
    /^940 /,
    /^Greige twill/,
    page => page.getByText(processing.trace.destinations).waitFor(),
  ]),
  defineStop(
    'processing-trace-cost',
    ({processing}) => [/^940 /, / G2$/, processing.trace.costSources],
    ['owner'],
  ),
];
