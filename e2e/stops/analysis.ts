import {addDays} from '../../src/domain/dates';
import {scrollToEnd} from '../support/preview';
import type {TourStop} from '../support/tour';

function tapChart(label) {
  return page => page.getByRole('slider', {name: label}).click();
}

/** The tour's server starts without a price series. */
function serveSamplePrices(page) {
  const points = Array.from({length: 40}, (_, index) => ({
    date: addDays('2025-03-03', index * 7),
    price: 120_000 + index * 200 + (index % 5) * 600,
  }));
  const series = [
    {
      id: 'twill',
      kind: 'sample',
      source: 'Sample',
      category: 'Twill',
      unit: 'm',
      currency: 'CNY',
      isSample: true,
      points,
    },
  ];
  return page.route(
    '**/price-index',
    route => route.fulfill({json: {series}}),
    {times: 1},
  );
}

function listLinkSteps(messages, route) {
  return [messages.common.tabs.More, messages.settings.links[route]];
}

export const analysisStops: TourStop[] = [
  {
    name: 'dashboard',
    route: 'Dashboard',
    roles: ['owner', 'sales'],
    getSteps: messages => [messages.common.tabs.Dashboard],
  },
  {
    name: 'dashboard-end',
    route: 'Dashboard',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      messages.analysis.trend.intervals.month,
      tapChart(messages.analysis.trend.title),
      scrollToEnd,
    ],
  },
  {
    name: 'dashboard-salesperson',
    route: 'Dashboard',
    roles: ['sales'],
    getSteps: messages => [
      messages.common.periods.today,
      tapChart(messages.analysis.trend.title),
    ],
  },
  {
    name: 'dashboard-plant',
    route: 'Dashboard',
    roles: ['plant'],
    getSteps: messages => [messages.common.tabs.Dashboard],
  },
  {
    name: 'analysis-profit',
    route: 'ProfitAnalysis',
    roles: ['owner'],
    getSteps: messages => [messages.analysis.grossProfit],
  },
  {
    name: 'analysis-abc',
    route: 'AbcReport',
    roles: ['owner'],
    getSteps: messages => listLinkSteps(messages, 'AbcReport'),
  },
  {
    name: 'analysis-customer-value',
    route: 'CustomerProfile',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      ...listLinkSteps(messages, 'Customers'),
      'Lin',
      page =>
        page
          .getByText(messages.analysis.rfm.title)
          .evaluate(title => title.scrollIntoView()),
    ],
  },
  {
    name: 'restock',
    route: 'Restock',
    roles: ['owner'],
    getSteps: messages => listLinkSteps(messages, 'Restock'),
  },
  {
    name: 'restock-price-index',
    route: 'PriceIndex',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      serveSamplePrices,
      ...listLinkSteps(messages, 'PriceIndex'),
      tapChart('Twill'),
    ],
  },
  {
    name: 'dashboard-orders',
    route: 'OrderList',
    roles: ['owner', 'sales'],
    getSteps: () => ['Lin'],
  },
  {
    name: 'dashboard-low-stock',
    route: 'FilteredStock',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [messages.analysis.lowStock.all],
  },
];
