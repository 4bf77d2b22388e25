import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useSettings } from '@/hooks/useSettings';

export default function NotFoundRoute(): ReactNode {
  const { disclaimerAcceptedAtMs } = useSettings().settings;
  return <Redirect href={disclaimerAcceptedAtMs === null ? '/disclaimer' : '/'} />;
}
