import { buildServer, buildWebApp, install } from './workspace.mjs';

// A signal sent to npm can end at the shell between us, which would leave the server running unseen.
const parent = process.ppid;
const watch = setInterval(() => {
  if (process.ppid === parent) return;
  clearInterval(watch);
  process.kill(process.pid, 'SIGTERM');
}, 200).unref();

install();
buildServer();
buildWebApp();
await import('../packages/api/dist/main.js');
