import { use, useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FocusedFieldContext } from '@/components/ui/FormScrollView';
import { PressGuard } from '@/components/ui/PressGuard';
import { Touchable } from '@/components/ui/Touchable';
import { assessCause } from '@/domain/case-commands';
import { CAUSE_LABELS } from '@/domain/causes';
import type { CauseAssessment } from '@/domain/causes';
import { useCaseActions } from '@/hooks/useCaseActions';
import { SPACING } from '@/theme';

import { CauseNoteField } from './CauseNoteField';
import { CauseStatusSegments } from './CauseStatusSegments';
import { CauseSummary } from './CauseSummary';

interface CauseRowProps {
  caseId: string;
  assessment: CauseAssessment;
  isExpanded: boolean;
  onToggle: () => void;
}

export function CauseRow({
  caseId,
  assessment: { code, status, note },
  isExpanded,
  onToggle,
}: CauseRowProps): ReactNode {
  const { runCommand } = useCaseActions(caseId);
  const setFocusedField = use(FocusedFieldContext);
  const rowRef = useRef<View>(null);

  useEffect(() => {
    if (isExpanded) setFocusedField?.(rowRef.current);
  }, [isExpanded, setFocusedField]);

  return (
    <View ref={rowRef} collapsable={false}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle}>
        <CauseSummary code={code} status={status} note={isExpanded ? '' : note} />
      </Touchable>
      {isExpanded && (
        <PressGuard style={styles.editor}>
          <CauseStatusSegments
            value={status}
            onChange={(nextStatus) => runCommand(assessCause(code, { status: nextStatus }))}
          />
          <CauseNoteField
            label={`Note on ${CAUSE_LABELS[code].toLowerCase()}`}
            initialNote={note}
            onFinish={(nextNote) => runCommand(assessCause(code, { note: nextNote }))}
          />
        </PressGuard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs + SPACING.xxs,
    paddingBottom: SPACING.md,
  },
});
