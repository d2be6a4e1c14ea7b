import {fillField} from '../support/preview';
import type {TourStop} from '../support/tour';

const openSetting = (messages, route) => [
  messages.common.tabs.More,
  messages.settings.links.Settings,
  messages.settings.links[route],
];

const openRejectedChanges = ({common, settings: {alerts}}) => [
  common.back,
  common.tabs.Dashboard,
  alerts.title,
  alerts.kinds.rejectedChanges,
];

/** Answers the next push in the browser, so the demo shop does not change. */
function rejectNextPush(page) {
  return page.route(
    '**/sync/push',
    route =>
      route.fulfill({
        json: {
          results: route
            .request()
            .postDataJSON()
            .mutations.map(({id}) => ({
              id,
              status: 403,
              error: {code: 'memberInactive', message: ''},
            })),
          records: {},
          serverTime: Date.now(),
        },
      }),
    {times: 1},
  );
}

export const syncStops: TourStop[] = [
  {
    name: 'sync-audit-log',
    route: 'AuditLog',
    roles: ['owner'],
    getSteps: messages => openSetting(messages, 'AuditLog'),
  },
  {
    name: 'sync-audit-sale',
    route: 'AuditLog',
    roles: ['owner'],
    getSteps: messages => [
      ...openSetting(messages, 'AuditLog'),
      messages.audit.allKinds,
      messages.audit.kinds.sales,
      messages.actions.createSalesOrder,
    ],
  },
  {
    name: 'sync-audit-accept',
    route: 'AuditLog',
    roles: ['owner'],
    getSteps: messages => [
      ...openSetting(messages, 'AuditLog'),
      messages.audit.allKinds,
      messages.audit.kinds.rejected,
      messages.actions.recordReceipt,
    ],
  },
  {
    name: 'sync-backup',
    route: 'Backup',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [
      ...openSetting(messages, 'Backup'),
      messages.sync.backup.backUpNow,
      page => page.getByText(messages.sync.backup.verified).waitFor(),
    ],
  },
  {
    name: 'sync-rejected-changes',
    route: 'RejectedChanges',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      rejectNextPush,
      messages.common.tabs.More,
      messages.settings.links.Customers,
      messages.customers.new,
      page => fillField(page, messages.common.name, 'Yongxin Uniforms'),
      messages.common.save,
      ...openRejectedChanges(messages),
    ],
  },
  {
    name: 'sync-rejected-adjustment',
    route: 'RejectedChanges',
    roles: ['plant'],
    getSteps: messages => [
      rejectNextPush,
      messages.common.newEntry,
      messages.analysis.mainActions.AdjustmentForm,
      messages.lines.addProduct,
      'Twill 8012',
      page => fillField(page, messages.common.quantity, '2'),
      messages.common.save,
      page => page.getByText(messages.stock.adjustments.isFinal).waitFor(),
      ...openRejectedChanges(messages),
    ],
  },
];
