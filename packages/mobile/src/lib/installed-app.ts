/** Hands a path over to the installed app. Null where this already is that app. */
export const openInstalledApp: ((path: string) => void) | null = null;
