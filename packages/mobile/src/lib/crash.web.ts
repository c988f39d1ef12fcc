// Crashlytics has no web version. The browser's console already shows the error.
export function startCrashReports(): void {}
export function reportCrash(_failure: unknown): void {}
