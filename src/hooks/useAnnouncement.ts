import { useEffect } from 'react';

import { useServices } from '@/providers/AppProvider';

/** Announces `message` to a screen reader on mount and whenever it changes. */
export function useAnnouncement(message: string): void {
  const { screenReader } = useServices();
  useEffect(() => {
    screenReader.announceMessage(message);
  }, [screenReader, message]);
}
