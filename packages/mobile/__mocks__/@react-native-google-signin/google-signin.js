const GoogleSignin = {
  configure: jest.fn(),
  hasPlayServices: jest.fn(async () => true),
  signIn: jest.fn(async () => ({ type: 'success' })),
  signInSilently: jest.fn(async () => ({ type: 'success' })),
  getTokens: jest.fn(async () => ({ accessToken: 'google-token' })),
  clearCachedAccessToken: jest.fn(async () => null),
  signOut: jest.fn(async () => null),
  revokeAccess: jest.fn(async () => null),
};

module.exports = { GoogleSignin, isErrorWithCode: (error) => error instanceof Error && 'code' in error };
