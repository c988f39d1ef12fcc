import { relative } from 'node:path';
import express, { type Router } from 'express';
import precompressed from 'express-static-gzip';
import helmet from 'helmet';

const HASHED_NAME = /[.-][\da-f]{20,}(@\dx)?\.\w+(\.br)?$/;
const GOOGLE_SIGN_IN = 'https://accounts.google.com/gsi/';

export const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      scriptSrc: ["'self'", `${GOOGLE_SIGN_IN}client`],
      // React Native for Web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'", `${GOOGLE_SIGN_IN}style`],
      // A recording made in the browser is a blob.
      connectSrc: ["'self'", 'blob:', GOOGLE_SIGN_IN],
      mediaSrc: ["'self'", 'blob:', 'data:'],
      frameSrc: [GOOGLE_SIGN_IN],
      fontSrc: ["'self'", 'data:'],
      // A server on the home network is reached without TLS.
      upgradeInsecureRequests: null,
    },
  },
  // Google's consent window reports back to the page, and checks its origin. Paths hold invite tokens.
  crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
  referrerPolicy: { policy: 'strict-origin' },
  strictTransportSecurity: { includeSubDomains: false },
});

/** Serves the web build. Any other page address gets its shell, whose router takes it from there. */
export function webApp(folder: string): Router {
  const files = precompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      // Expo keeps libraries' assets under their path in the workspace, which has `.pnpm` in it.
      dotfiles: 'allow',
      redirect: false,
      setHeaders(response, path) {
        const isHashed = HASHED_NAME.test(relative(folder, path));
        response.setHeader('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    },
  });
  return express
    .Router()
    .use('/api', (_request, _response, next) => next('router'))
    .use(files)
    .get(/^[^.]*$/, (request, response, next) => {
      request.url = '/index.html';
      files(request, response, next);
    });
}
