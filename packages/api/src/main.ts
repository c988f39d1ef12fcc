import 'reflect-metadata';
import { StartupError } from './common/startup-error';
import { serve } from './serve';
import { readSettings } from './settings';

try {
  await serve(readSettings(process.env));
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
