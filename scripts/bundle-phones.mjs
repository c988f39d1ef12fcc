import { install, pnpm } from './workspace.mjs';

install();
pnpm('--filter', '@organizer/mobile', '--silent', 'build:phones');
