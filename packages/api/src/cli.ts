import { existsSync } from 'node:fs';
import manifest from '../../../package.json';
import { StartupError } from './common/startup-error';
import { readSettings, type Settings, settingsSchema } from './settings';

function help(): string {
  const settings = Object.entries(settingsSchema.shape).map(
    ([name, { description }]) => `  ${name.padEnd(22)}${description}`,
  );
  return `${manifest.description}

Usage:
  ${manifest.name}                 Serve the API and the web app
  ${manifest.name} backup FILE     Write the whole database to a file
  ${manifest.name} restore FILE    Fill an empty database from that file
  ${manifest.name} --help | --version

Settings, from the environment or a .env file in the current folder:
${settings.join('\n')}`;
}

function loadSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  return readSettings(process.env);
}

/** The server's code is loaded only by the commands that need it, so that help and mistakes answer at once. */
export async function run(args: string[]): Promise<void> {
  const [command, file, ...extra] = args;
  if (args.includes('--help') || args.includes('-h')) return console.log(help());
  if (args.includes('--version') || args.includes('-v')) return console.log(manifest.version);
  if (command === undefined) {
    const settings = loadSettings();
    return (await import('./serve')).serve(settings);
  }
  if (command !== 'backup' && command !== 'restore') {
    throw new StartupError(`There is no command or option "${command}". See --help.`);
  }
  if (!file || extra.length > 0) throw new StartupError(`Name one file: ${manifest.name} ${command} FILE`);
  const settings = loadSettings();
  console.log(await (await import('./transfer')).transfer(command, file, settings));
}
