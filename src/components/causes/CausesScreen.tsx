import Droplet from 'lucide-react-native/icons/droplet';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { TimerStrip } from '@/components/live/TimerStrip';
import { WarningBanner } from '@/components/live/WarningBanner';
import { Card } from '@/components/ui/Card';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { getMissedAlerts } from '@/domain/alerts';
import type { ArrestCase } from '@/domain/arrest-case';
import { getCauseAssessments, getPatient } from '@/domain/case-queries';
import type { CauseCode } from '@/domain/causes';
import { getActiveCasePath } from '@/hooks/useCaseNavigation';

import { CauseCards } from './CauseCards';
import { CauseRow } from './CauseRow';

export function CausesScreen({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const [expandedCode, setExpandedCode] = useState<CauseCode | null>(null);
  const assessments = getCauseAssessments(arrestCase);
  const assessedCount = assessments.filter(({ status }) => status !== 'not_assessed').length;
  const rows = assessments.map((assessment) => (
    <CauseRow
      key={assessment.code}
      caseId={arrestCase.id}
      assessment={assessment}
      isExpanded={assessment.code === expandedCode}
      onToggle={() => setExpandedCode(assessment.code === expandedCode ? null : assessment.code)}
    />
  ));

  return (
    <Screen
      header={
        <>
          <StackHeader
            title="Hs & Ts"
            backPath={getActiveCasePath(arrestCase)}
            accessory={
              <Pill color="accent" label={`${assessedCount} of ${assessments.length} assessed`} />
            }
          />
          <TimerStrip />
        </>
      }
      footer={getMissedAlerts(arrestCase).length > 0 && <WarningBanner arrestCase={arrestCase} />}
    >
      <FormScrollView>
        {getPatient(arrestCase).patientType === 'pediatric' && (
          <Card>
            <ListRow
              leading={<IconBadge icon={Droplet} color="pediatric" />}
              title="Also check glucose"
            />
          </Card>
        )}
        <CauseCards rows={rows} />
      </FormScrollView>
    </Screen>
  );
}
