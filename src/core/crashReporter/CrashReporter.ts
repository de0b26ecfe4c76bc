export interface CrashReporter {
  /** Reports an error that the app handled. */
  recordError(error: unknown): void;
}
