import type {CrashReporter} from '@core/crashReporter/CrashReporter';

export class ConsoleCrashReporter implements CrashReporter {
  recordError(error: unknown): void {
    console.error('CrashReporter.recordError:', error);
  }
}
