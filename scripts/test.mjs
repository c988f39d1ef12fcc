import { installBrowser } from './install-browser.mjs';
import { buildServer, buildWebApp, install, pnpm } from './workspace.mjs';

function step(label, ...args) {
  const start = Date.now();
  console.log(`\n== ${label}`);
  pnpm('--silent', ...args);
  console.log(`== ${label}: passed in ${Math.round((Date.now() - start) / 1000)} s`);
}

install();
buildServer();
step('Format', 'format:check');
step('Types', 'typecheck');
step('Lint', 'lint');
step('Rules and parser', '--filter', '@organizer/shared', 'test');
step('API', '--filter', '@organizer/api', 'test');
step('Sync: the app against the API', 'test:sync');
step('App on the iOS and Android presets', '--filter', '@organizer/mobile', 'test');
buildWebApp();
installBrowser();
step('Browser', 'exec', 'playwright', 'test');
