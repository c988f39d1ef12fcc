// Builds what the package ships, when it is packed or npm installs it from git.
import { buildServer, buildWebApp, install } from './workspace.mjs';

// pnpm also runs this after each install in the workspace, the one below included.
const { npm_execpath: runner = '', npm_command: command } = process.env;
if (command === 'pack' || !/pnpm[^/\\]*$/.test(runner)) {
  install();
  buildServer();
  buildWebApp();
}
