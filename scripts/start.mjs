import { buildServer, buildWebApp, install } from './workspace.mjs';

install();
buildServer();
buildWebApp();
await import('../packages/api/dist/main.js');
