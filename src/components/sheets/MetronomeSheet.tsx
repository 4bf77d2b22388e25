import type { ReactNode } from 'react';

import { MetronomeRateRow } from '@/components/settings/MetronomeRateRow';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';

export function MetronomeSheet(): ReactNode {
  return (
    <Sheet title="Metronome" cancelLabel="Done">
      <Card>
        <MetronomeRateRow />
      </Card>
    </Sheet>
  );
}
