import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import type { Logger } from '../logger';
import { ApiError } from './api-error';
import { answerErrors } from './errors';
import type { Gate, Route } from './route';

/** Twice the largest valid body, with every character escaped. */
const bodyOptions = { limit: '32kb', inflate: false };
const readJson = express.json(bodyOptions);
const readForm = express.urlencoded(bodyOptions);

const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: ["'unsafe-inline'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
});

const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** Logs the route's pattern, never the URL: a search or a mistyped path can hold a child's name. */
const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const start = performance.now();
    response.on('close', () => {
      const ms = Math.round(performance.now() - start);
      log.info(
        { method: request.method, route: request.route?.path, status: response.statusCode, ms },
        'request',
      );
    });
    next();
  };

interface AppParts {
  routes: Route[];
  gate: Gate;
  log: Logger;
  middleware: RequestHandler[];
  trustProxy: number;
}

export function createApp({ routes, gate, log, middleware, trustProxy }: AppParts): Express {
  const app = express().set('trust proxy', trustProxy).disable('etag').disable('x-powered-by');
  app.use(logRequests(log), securityHeaders, forbidCaching, ...middleware);
  for (const route of routes) {
    const readBody = route.body ? [route.form ? readForm : readJson] : [];
    app[route.method](route.path, ...readBody, (request, response) => route.serve(request, response, gate));
  }
  app.use(() => {
    throw new ApiError('not_found', 'There is no such route.');
  });
  app.use(answerErrors(log));
  return app;
}
