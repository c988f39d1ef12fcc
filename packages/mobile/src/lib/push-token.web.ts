/** The server keeps push addresses of phones only. */
export const readPushToken = (): Promise<null> => Promise.resolve(null);
