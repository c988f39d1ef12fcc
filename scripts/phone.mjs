// Builds the app and runs it on a phone that is plugged in. Further arguments go to `expo run`.
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { install, ROOT } from './workspace.mjs';

const [platform, ...options] = process.argv.slice(2);
if (platform !== 'android' && platform !== 'ios') {
  console.error('Say which phone: npm run phone android, or npm run phone ios.');
  process.exit(1);
}

install();
const app = join(ROOT, 'packages/mobile');
const expo = join(app, 'node_modules/expo/bin/cli');
// `expo run` alone would keep a native project that lags behind app.config.ts.
for (const command of [
  ['prebuild', '--platform', platform],
  [`run:${platform}`, '--device', ...options],
]) {
  const { status } = spawnSync(process.execPath, [expo, ...command], { cwd: app, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}
