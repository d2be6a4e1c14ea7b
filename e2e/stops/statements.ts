import {scrollToEnd} from '../support/preview';
import type {TourStop} from '../support/tour';

function defineStop(name, route, getSteps = _messages => []): TourStop {
  return {
    name,
    route,
    roles: ['owner', 'sales'],
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.Statements,
      ...getSteps(messages),
    ],
  };
}

export const statementsStops: TourStop[] = [
  defineStop('statements', 'Statements'),
  defineStop('statements-form', 'StatementForm', ({common, statements}) => [
    common.newEntry,
    statements.new.customer,
  ]),
  defineStop('statements-monthly', 'MonthlyStatements', ({common, finance}) => [
    common.newEntry,
    finance.monthlyStatements,
  ]),
  defineStop('statements-detail', 'StatementDetail', () => ['Lin']),
  defineStop('statements-entries', 'StatementDetail', ({statements}) => [
    'Lin',
    page => page.getByText(statements.sharePdf).waitFor(),
    scrollToEnd,
  ]),
  defineStop('statements-period', 'StatementDetail', ({statements}) => [
    'Lin',
    statements.editPeriod,
  ]),
  defineStop('statements-requested', 'StatementDetail', () => [/^Everbright/]),
  defineStop('statements-signed', 'StatementDetail', () => [
    'Hongda Garments',
    page => page.getByLabel('Wang Jianguo').waitFor(),
  ]),
];
