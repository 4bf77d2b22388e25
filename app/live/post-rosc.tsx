import type { ReactNode } from 'react';

import { PostRoscScreen } from '@/components/post-rosc/PostRoscScreen';
import { useActiveCase } from '@/hooks/useActiveCase';

export { ErrorBoundary } from '@/components/shell/ErrorBoundary';

export default function PostRoscRoute(): ReactNode {
  const activeCase = useActiveCase();
  return activeCase && <PostRoscScreen arrestCase={activeCase} />;
}
