import type { ReactNode } from 'react';

import { IconBadge } from '@/components/ui/IconBadge';
import type { ArrestCase } from '@/domain/arrest-case';
import { getEvents } from '@/domain/case-queries';
import { formatAmount, formatClockTime } from '@/domain/formatting';
import { suggestNextShock } from '@/domain/treatment-queries';
import { useLiveLayout } from '@/hooks/useLiveLayout';
import { useOverlays } from '@/hooks/useOverlays';
import { useSettings } from '@/hooks/useSettings';

import { LogButton } from './LogButton';
import { ShockSheet } from './ShockSheet';
import { TreatmentCaption, TreatmentRow } from './TreatmentRow';
import { TREATMENT_ICONS } from './treatment-icons';

export function ShockRow({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { openSheet } = useOverlays();
  const { joules, isCapped, rateText } = suggestNextShock(
    arrestCase,
    useSettings().settings.adultShockJoules,
  );
  const shocks = getEvents(arrestCase, 'shock');
  const lastShock = shocks.at(-1);
  const caption = isCapped ? 'maximum energy' : rateText;
  const openShockSheet = (): void => openSheet(<ShockSheet arrestCase={arrestCase} />);

  return (
    <TreatmentRow
      badge={<IconBadge {...TREATMENT_ICONS.shock} />}
      title="Shock"
      height={useLiveLayout().treatmentRowHeight}
      onOpenSheet={openShockSheet}
      testID="open-shock"
      logButton={
        <LogButton
          caseId={arrestCase.id}
          detail={joules === null ? null : { type: 'shock', joules }}
          label={joules === null ? 'Enter energy' : `Log ${formatAmount(joules, 'J')}`}
          loggedCount={shocks.length}
          captions={caption ? [caption] : []}
          onOpenSheet={openShockSheet}
          testID="log-shock"
        />
      }
    >
      <TreatmentCaption>
        {lastShock
          ? `${shocks.length} given · last at ${formatClockTime(lastShock.atMs)}`
          : 'None given'}
      </TreatmentCaption>
    </TreatmentRow>
  );
}
