module.exports = {
  getCalendars: jest.fn(() => [{ timeZone: 'America/New_York' }]),
  getLocales: jest.fn(() => [{ languageTag: 'en-US' }]),
};
