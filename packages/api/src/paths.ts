import { fileURLToPath } from 'node:url';

// This file and the built server both lie one folder below the package.
const inPackage = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = inPackage('prisma/migrations');
export const BUILT_WEB_DIR = inPackage('../mobile/dist');
