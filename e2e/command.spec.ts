import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { connectAccount, newItem } from './support/account';
import { MAIN, startServer } from './support/server';
import { expect, test } from './support/test';

/** Runs the built command to its end, in `cwd` so that no developer's .env file is read. */
function command(args: string[], env: Record<string, string>, cwd: string) {
  return promisify(execFile)(process.execPath, [MAIN, ...args], { env, cwd }).catch((failure) => failure);
}

const failsWith = (line: RegExp) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^.*${line.source}.*\\n$`)),
});

test('the command explains itself, and answers a mistake with one line', async ({ server }) => {
  const run = (args: string[], env = {}) => command(args, env, server.dataDir);
  expect((await run(['--version'])).stdout).toMatch(/^\d+\.\d+\.\d+\n$/);
  expect((await run(['--help'])).stdout).toMatch(/backup FILE[^]*DATA_DIR +Folder/);
  expect(await run(['--port'])).toMatchObject(failsWith(/no command or option "--port"/));
  expect(await run(['backup'])).toMatchObject(failsWith(/Name one file/));
  expect(await run([], { PORT: 'eighty' })).toMatchObject(failsWith(/PORT must be a whole number/));
  expect(await run([], { PORT: '0', DATA_DIR: server.dataDir })).toMatchObject(
    failsWith(/in use by another server/),
  );
  expect(await run([], { PORT: new URL(server.url).port })).toMatchObject(
    failsWith(/Port \d+ is already in use/),
  );
});

test('a stopped server finishes its requests, has logged no secret, and its backup restores', async () => {
  const server = await startServer();
  const account = await connectAccount(server);
  await account.write([newItem('note', 'Gate code')]);

  // The server has read the head of this request, but not yet its body, when it is told to stop.
  const headers = {
    authorization: `Bearer ${account.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const underWay = request(`${server.url}/api/v1/items`, { method: 'POST', headers });
  await once(underWay, 'continue');
  const halted = server.halt();
  await expect(() => expect(fetch(server.url)).rejects.toThrow()).toPass();
  underWay.end(JSON.stringify({ type: 'note', title: 'Last words' }));
  const [response] = await once(underWay, 'response');
  expect(await text(response)).toContain('Last words');
  expect(await halted).toBe(0);
  expect(server.log).toEqual([
    expect.stringContaining('is ready at'),
    expect.stringContaining('Sign-in code for'),
  ]);

  const run = (args: string[], DATA_DIR: string) => command(args, { DATA_DIR }, server.dataDir);
  const copy = join(server.dataDir, 'copy');
  expect((await run(['backup', 'all.gz'], server.dataDir)).stdout).toBe('Backed up 1 account to all.gz.\n');
  expect((await run(['restore', 'all.gz'], copy)).stdout).toBe('Restored 1 account from all.gz.\n');

  const restored = await startServer({ DATA_DIR: copy, PORT: new URL(server.url).port });
  expect(await account.call('GET', '/items')).toMatchObject([
    { title: 'Last words' },
    { title: 'Gate code' },
  ]);
  await restored.stop();
  await server.stop();
});
