import type {Route} from '../routing/route.js';
import {accountRoutes} from './account.controller.js';
import {authRoutes} from './auth.controller.js';
import {backupRoutes} from './backup.controller.js';
import {fabricPhotoRoutes} from './fabricPhoto.controller.js';
import {healthRoutes} from './health.controller.js';
import {inviteRoutes} from './invite.controller.js';
import {mediaRoutes} from './media.controller.js';
import {priceIndexRoutes} from './priceIndex.controller.js';
import {restockRoutes} from './restock.controller.js';
import {spreadsheetRoutes} from './spreadsheet.controller.js';
import {staffRoutes} from './staff.controller.js';
import {statementRoutes} from './statement.controller.js';
import {syncRoutes} from './sync.controller.js';
import {voiceOrderRoutes} from './voiceOrder.controller.js';

export const routes: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...backupRoutes,
  ...fabricPhotoRoutes,
  ...healthRoutes,
  ...inviteRoutes,
  ...mediaRoutes,
  ...priceIndexRoutes,
  ...restockRoutes,
  ...spreadsheetRoutes,
  ...staffRoutes,
  ...statementRoutes,
  ...syncRoutes,
  ...voiceOrderRoutes,
];
