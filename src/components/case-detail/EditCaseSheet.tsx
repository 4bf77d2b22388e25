import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { OutcomeOptions } from '@/components/sheets/OutcomeOptions';
import { AppText } from '@/components/ui/AppText';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { outcomeSchema } from '@/domain/arrest-case';
import { combineCommands, correctOutcome, setLabel } from '@/domain/case-commands';
import type { CaseListItem } from '@/domain/case-summary';
import { TEXT_LIMITS, createOptionalTextSchema } from '@/domain/input-schemas';
import { useCaseActions } from '@/hooks/useCaseActions';
import { useOverlays } from '@/hooks/useOverlays';
import { SPACING } from '@/theme';

const caseFormSchema = z.object({
  label: createOptionalTextSchema(TEXT_LIMITS.label),
  outcome: outcomeSchema,
});

/** Edits the label and the outcome of a closed case. */
export function EditCaseSheet({ listItem }: { listItem: CaseListItem }): ReactNode {
  const { runCommand } = useCaseActions(listItem.id);
  const { closeSheet } = useOverlays();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(caseFormSchema),
    defaultValues: { label: listItem.label ?? '', outcome: listItem.outcome },
  });
  const { field: outcomeField } = useController({ control, name: 'outcome' });

  const saveChanges = handleSubmit(({ label, outcome }) => {
    if (closeSheet()) runCommand(combineCommands(setLabel(label), correctOutcome(outcome)));
  });

  return (
    <Sheet
      title="Edit case"
      confirmAction={{ label: 'Save changes', onPress: saveChanges }}
      isDirty={formState.isDirty}
    >
      <FormField
        control={control}
        name="label"
        label="Label"
        placeholder="Ward 4, refractory VF"
        characterLimit={TEXT_LIMITS.label}
      />
      <View role="radiogroup" aria-label="Outcome" style={styles.outcomes}>
        <AppText variant="overline" color="neutral" aria-hidden>
          Outcome
        </AppText>
        <OutcomeOptions selectedOutcome={outcomeField.value} onSelect={outcomeField.onChange} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  outcomes: { gap: SPACING.sm, marginTop: SPACING.sm },
});
