// Installs and builds, each only when its inputs changed. It runs before any package is there, so it uses none.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const { packageManager, engines } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const NOT_SOURCE = /^(node_modules|dist|generated|__tests__|test|ios|android|\.expo|expo-env\.d\.ts)$/;
const MANIFESTS = ['pnpm-lock.yaml', 'pnpm-workspace.yaml'];
const SHARED = [...MANIFESTS, 'package.json', 'tsconfig.base.json', 'packages/shared/src'];

/** Without these, the tools ask questions, report their use and look versions up. */
const QUIET_TOOLS = {
  CI: '1',
  CHECKPOINT_DISABLE: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

function fail(message, status = 1) {
  console.error(message);
  process.exit(status);
}

/** Runs the workspace's own version of pnpm, and ends this process when that fails. */
export function pnpm(...args) {
  const { status } = spawnSync('npx', ['--yes', packageManager, ...args], {
    cwd: ROOT,
    env: { ...process.env, ...QUIET_TOOLS },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  if (status !== 0) fail(`Failed: pnpm ${args.join(' ')}`, status ?? 1);
}

function filesIn(path) {
  const entry = statSync(join(ROOT, path), { throwIfNoEntry: false });
  if (!entry?.isDirectory()) return entry ? [path] : [];
  return readdirSync(join(ROOT, path))
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => filesIn(`${path}/${name}`));
}

function whenChanged({ label, inputs, settings = [], output }, make) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of inputs.flatMap(filesIn))
    hash.update(`\0${file}\0`).update(readFileSync(join(ROOT, file)));
  const digest = hash.digest('hex');
  // The stamp lies in the output, so it goes when that is deleted or rebuilt by hand.
  const stamp = join(ROOT, output, '.inputs');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  console.log(`${label}…`);
  rmSync(stamp, { force: true });
  make();
  writeFileSync(stamp, digest);
}

export function install() {
  const oldest = engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    fail(`This needs Node ${oldest} or later, and found ${process.versions.node}.`);
  }
  const inputs = [...MANIFESTS, 'packages/api/prisma/schema.prisma'];
  whenChanged({ label: 'Installing packages', inputs, output: 'node_modules' }, () =>
    pnpm('install', '--frozen-lockfile', '--prod=false'),
  );
}

export function buildServer() {
  const inputs = [...SHARED, 'packages/api'];
  whenChanged({ label: 'Building the server', inputs, output: 'packages/api/dist' }, () =>
    pnpm('--filter', '@organizer/api', '--silent', 'build'),
  );
}

export function buildWebApp() {
  const inputs = [...SHARED, 'packages/mobile'];
  const settings = Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort();
  whenChanged({ label: 'Building the web app', inputs, settings, output: 'packages/mobile/dist' }, () =>
    pnpm('--filter', '@organizer/mobile', '--silent', 'build:web'),
  );
}
