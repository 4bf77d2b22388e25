import type { Diagnostics } from '@/services/diagnostics';

export interface FakeDiagnostics extends Diagnostics {
  sentEvents: { eventName: string; props: object }[];
}

export function createFakeDiagnostics(): FakeDiagnostics {
  const sentEvents: FakeDiagnostics['sentEvents'] = [];
  return {
    sentEvents,
    async send(eventName, props) {
      sentEvents.push({ eventName, props });
    },
  };
}
