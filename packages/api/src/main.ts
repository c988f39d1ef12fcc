#!/usr/bin/env node
import 'reflect-metadata';
import { run } from './cli';
import { StartupError } from './common/startup-error';

try {
  await run(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
