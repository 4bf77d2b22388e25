import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { ProcedureSheet } from '@/components/sheets/ProcedureSheet';
import { DrugSheet } from '@/components/treatment/DrugSheet';
import { ShockSheet } from '@/components/treatment/ShockSheet';
import { ButtonRow, RowButton } from '@/components/ui/ButtonRow';
import type { ArrestCase } from '@/domain/arrest-case';
import { useOverlays } from '@/hooks/useOverlays';

/** Logs treatment that was given before ROSC and not entered at the time. */
export function LateEntryButtons({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { openSheet } = useOverlays();
  const sheetsByLabel = {
    Drug: <DrugSheet arrestCase={arrestCase} drug="epinephrine" />,
    Shock: <ShockSheet arrestCase={arrestCase} />,
    Procedure: <ProcedureSheet arrestCase={arrestCase} group="other" />,
  };
  return (
    <ButtonRow>
      {Object.entries(sheetsByLabel).map(([label, sheet]) => (
        <RowButton
          key={label}
          icon={Plus}
          label={label}
          aria-label={`Add ${label.toLowerCase()}`}
          onPress={() => openSheet(sheet)}
        />
      ))}
    </ButtonRow>
  );
}
