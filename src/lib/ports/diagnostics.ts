export interface DiagnosticEvent {
  name: string;
  appVersion: string;
  osVersion: string;
  stack: string[];
}

/** A bounded queue that stays on the phone. */
export interface Diagnostics {
  track(event: DiagnosticEvent): void;
  /** Oldest first. */
  queued(): DiagnosticEvent[];
  clear(): void;
}
