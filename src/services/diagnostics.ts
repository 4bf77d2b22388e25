import type { StorageWrite } from './storage/write-queue';

/** Every property is a closed set of literals, so none can carry case content or an error message. */
export interface DiagnosticsEvents {
  app_started: Record<string, never>;
  storage_write_failed: { operation: StorageWrite['operation'] };
  audio_load_failed: Record<string, never>;
  screen_crashed: Record<string, never>;
}

export interface Diagnostics {
  send<Name extends keyof DiagnosticsEvents>(
    eventName: Name,
    props: DiagnosticsEvents[Name],
  ): Promise<void>;
}

export function createNoopDiagnostics(): Diagnostics {
  return { send: () => Promise.resolve() };
}

/** Forwards events only while `hasConsent` is true. A failed send is dropped without a retry. */
export function createConsentedDiagnostics(
  diagnostics: Diagnostics,
  hasConsent: () => boolean,
): Diagnostics {
  return {
    async send(eventName, props) {
      if (!hasConsent()) return;
      try {
        await diagnostics.send(eventName, props);
      } catch {
        // Diagnostics must never affect the user.
      }
    },
  };
}
