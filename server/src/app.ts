import cors from 'cors';
import express, {type Express} from 'express';
import helmet from 'helmet';
import type {ServerContext} from './context.js';
import {routes} from './controllers/index.js';
import {handleError, rejectUnknownRoute} from './middleware/errorHandler.js';
import {createRequestLogger} from './middleware/requestLogger.js';
import {mountRoute} from './routing/mountRoute.js';

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  // Any origin may call the API, because it authenticates with bearer tokens and sets no cookies.
  app.use(cors({maxAge: 3600}));
  for (const route of routes) {
    mountRoute(app, route, context);
  }
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
