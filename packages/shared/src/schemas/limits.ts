/** Every stated limit. Forms, the parser and the server all read them here. */
export const LIMITS = {
  transcriptChars: 5000,
  titleChars: 200,
  bodyChars: 5000,
  entryChars: 200,
  pastedLines: 1000,
  listNameChars: 60,
  displayNameChars: 60,
  recordingSec: 120,
  defaultReminderMin: 24 * 60,
  reminderMin: 366 * 24 * 60,
  membersPerList: 20,
  inviteDays: 7,
  restoreDays: 30,
  historyDays: 365,
  writesPerBatch: 200,
} as const;
