import {type Route, defineRoute} from '../routing/route.js';
import {issuedCodeSchema} from '../schemas/account.js';
import {
  deviceListSchema,
  idParamsSchema,
  memberUpdateSchema,
} from '../schemas/staff.js';
import {
  listDevices,
  revokeShopDevice,
} from '../services/staff/device.service.js';
import {
  issueResetCode,
  updateMember,
} from '../services/staff/member.service.js';

export const staffRoutes: Route[] = [
  defineRoute({
    method: 'patch',
    path: '/members/:id',
    operationId: 'updateMember',
    summary: "Changes a member's role, or deactivates or reactivates them",
    roles: ['owner'],
    params: idParamsSchema,
    body: memberUpdateSchema,
    handle: ({context, session, params, body}) =>
      updateMember(context, session, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/members/:id/reset-code',
    operationId: 'issueResetCode',
    summary: 'Creates a password reset code for a member who is not an owner',
    roles: ['owner'],
    params: idParamsSchema,
    response: issuedCodeSchema,
    handle: ({context, session, params}) =>
      issueResetCode(context, session, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/devices',
    operationId: 'listDevices',
    summary: "Lists the shop's signed-in devices",
    roles: ['owner'],
    response: deviceListSchema,
    handle: async ({context, session}) => ({
      devices: await listDevices(context.database, session.shopId),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/devices/:id',
    operationId: 'revokeDevice',
    summary: "Invalidates a device's tokens and disconnects its sockets",
    roles: ['owner'],
    params: idParamsSchema,
    handle: ({context, session, params}) =>
      revokeShopDevice(context, session, params.id),
  }),
];
