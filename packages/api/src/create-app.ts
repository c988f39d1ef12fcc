import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import express from 'express';
import { AppModule, type Surroundings } from './app.module';
import { ErrorFilter } from './common/error.filter';
import { zodPipe } from './common/zod.pipe';
import { publishOpenApi } from './open-api';
import { securityHeaders, webApp } from './web-app';

const API_PREFIX = '/api/v1';

export async function createApp(surroundings: Surroundings): Promise<NestExpressApplication> {
  const { TRUST_PROXY, WEB_DIR } = surroundings.settings;
  const app = await NestFactory.create<NestExpressApplication>(AppModule.within(surroundings), {
    logger: ['fatal', 'error', 'warn'],
    bodyParser: false,
    abortOnError: false,
  });
  app.set('trust proxy', TRUST_PROXY).set('etag', false);
  // Sessions are bearer tokens, never cookies, so another origin gains nothing by calling.
  app.enableCors({ maxAge: 7200 });
  app.use(securityHeaders, compression());
  app.use(API_PREFIX, (_: express.Request, response: express.Response, next: express.NextFunction) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  // A full batch of the longest transcripts fits, in any script.
  app.use(`${API_PREFIX}/sync`, express.json({ limit: '8mb' }));
  app.use(API_PREFIX, express.json({ limit: '100kb' }));
  app.use(webApp(WEB_DIR));
  app.setGlobalPrefix(API_PREFIX).useGlobalPipes(zodPipe).useGlobalFilters(new ErrorFilter());
  publishOpenApi(app);
  return app;
}
