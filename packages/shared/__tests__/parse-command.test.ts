import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, test, vi } from 'vitest';

vi.setConfig({ testTimeout: 120_000 });

const COMMAND = fileURLToPath(new URL('../bin/parse.ts', import.meta.url));
const SETTING = { now: '2027-01-04T09:00:00-05:00', zone: 'America/New_York' };

const parse = (args: string[], input = '') =>
  spawnSync(process.execPath, ['--import', 'tsx', COMMAND, ...args], {
    input,
    encoding: 'utf8',
    env: { ...process.env, LC_ALL: 'en_US.UTF-8' },
  });

test('prints the cards for a person', () => {
  const text = 'dentist appointment Thursday at 2pm and also buy milk';
  const { status, stdout } = parse(['--now', SETTING.now, '--zone', SETTING.zone, text]);
  expect(stdout).toMatch(/^event +Dentist appointment\n +at: Thursday, January 7, 2027 at 2:00\sPM\n/);
  expect(stdout).toMatch(/\nentry +Milk\n +list: Groceries\n$/);
  expect(status).toBe(0);
});

test('says how to use it when given no words', () => {
  expect(parse([])).toMatchObject({ status: 1, stdout: '', stderr: expect.stringMatching(/^Usage/) });
});

test('answers each line in order, and a bad line with its cause', () => {
  const request = (fields: object) => JSON.stringify({ ...SETTING, ...fields });
  const lines = [
    request({ id: 'first', text: 'call Sam tomorrow at 3' }),
    '{"id": "cut off',
    request({ id: 'zone', text: 'buy milk', zone: 'Mars/Olympus' }),
    '',
    request({ id: 'long', text: 'a'.repeat(5001) }),
    request({ id: 'last', text: 'rice', lists: [{ name: 'Costco', kind: 'grocery' }], into: 'Costco' }),
  ];
  const { status, stdout } = parse(['--jsonl'], lines.join('\r\n'));
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { id: 'first', cards: [{ type: 'event', title: 'Call Sam', at: '2027-01-05T20:00:00.000Z' }] },
    { error: expect.stringContaining('JSON') },
    { id: 'zone', error: expect.stringContaining('zone') },
    { id: 'long', error: expect.stringContaining('5000') },
    { id: 'last', cards: [{ type: 'entry', title: 'Rice', list: 'Costco' }] },
  ]);
  expect(status).toBe(1);
});
