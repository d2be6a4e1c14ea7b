import {scrollToEnd} from '../support/preview';
import type {TourStop} from '../support/tour';

function defineStop(name, getSteps = _messages => []): TourStop {
  return {
    name,
    roles: ['owner', 'sales'],
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.Statements,
      ...getSteps(messages),
    ],
  };
}

export const statementsStops: TourStop[] = [
  defineStop('statements'),
  defineStop('statements-form', ({common, statements}) => [
    common.newEntry,
    statements.new.customer,
  ]),
  defineStop('statements-monthly', ({common, finance}) => [
    common.newEntry,
    finance.monthlyStatements,
  ]),
  defineStop('statements-detail', () => ['Lin']),
  defineStop('statements-entries', ({statements}) => [
    'Lin',
    page => page.getByText(statements.sharePdf).waitFor(),
    scrollToEnd,
  ]),
  defineStop('statements-period', ({statements}) => [
    'Lin',
    statements.editPeriod,
  ]),
  defineStop('statements-requested', () => [/^Everbright/]),
  defineStop('statements-signed', () => [
    'Hongda Garments',
    page => page.getByLabel('Wang Jianguo').waitFor(),
  ]),
];
