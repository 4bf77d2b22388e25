import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TREATMENT_ICONS } from '@/components/treatment/treatment-icons';
import type { Treatment } from '@/components/treatment/treatment-icons';
import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Footnote';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Drug } from '@/domain/case-event';
import { calculateDose } from '@/domain/dosing';
import { MISSING_VALUE_TEXT, formatAmount } from '@/domain/formatting';
import { DRUG_LABELS } from '@/domain/labels';
import type { Patient } from '@/domain/patient';
import { calculateShockEnergy, getEnergyPresets } from '@/domain/shock-energy';
import type { EnergySuggestion } from '@/domain/shock-energy';
import { useSettings } from '@/hooks/useSettings';

/** The first doses and energies for `patient`, with dashes while the weight is unknown. */
export function DosePreview({ patient }: { patient: Patient }): ReactNode {
  const { adultShockJoules } = useSettings().settings;
  const firstShock = calculateShockEnergy(patient, [], adultShockJoules);
  const secondShock = calculateShockEnergy(patient, [firstShock.joules], adultShockJoules);
  const highestPreset = getEnergyPresets(patient, adultShockJoules).at(-1);
  return (
    <>
      <SectionLabel>Calculated doses</SectionLabel>
      <RowCard>
        <DrugPreviewRow drug="epinephrine" patient={patient} />
        <ShockPreviewRow
          title="First shock"
          suggestion={firstShock}
          testID="dose-preview-first-shock"
        />
        <ShockPreviewRow
          title="Later shocks"
          suggestion={secondShock}
          note={highestPreset && `up to ${formatAmount(highestPreset.joules, 'J')}`}
          testID="dose-preview-subsequent-shocks"
        />
        <DrugPreviewRow drug="amiodarone" patient={patient} />
        <DrugPreviewRow drug="lidocaine" patient={patient} />
      </RowCard>
      <Footnote>Suggested values: check local protocol.</Footnote>
    </>
  );
}

function DrugPreviewRow({ drug, patient }: { drug: Drug; patient: Patient }): ReactNode {
  const { doseMg, isCapped, rateText, volumeText, exactDoseMg } = calculateDose(drug, patient, 1);
  return (
    <PreviewRow
      treatment={drug}
      title={DRUG_LABELS[drug]}
      rateText={rateText}
      amountText={doseMg === null ? null : formatAmount(doseMg, 'mg')}
      note={volumeText}
      caution={
        isCapped
          ? 'maximum dose'
          : exactDoseMg !== null && `exact dose ${formatAmount(exactDoseMg, 'mg')}`
      }
      testID={`dose-preview-${drug}`}
    />
  );
}

interface ShockPreviewRowProps extends Pick<PreviewRowProps, 'title' | 'note' | 'testID'> {
  suggestion: EnergySuggestion;
}

function ShockPreviewRow({
  suggestion: { joules, isCapped, rateText },
  note,
  ...rowProps
}: ShockPreviewRowProps): ReactNode {
  return (
    <PreviewRow
      {...rowProps}
      treatment="shock"
      rateText={rateText}
      amountText={joules === null ? null : formatAmount(joules, 'J')}
      note={isCapped ? null : note}
      caution={isCapped && 'maximum energy'}
    />
  );
}

interface PreviewRowProps {
  treatment: Treatment;
  title: string;
  rateText: string | null;
  amountText: string | null;
  note?: string | null;
  caution: string | false;
  /** Set on the amount. */
  testID: string;
}

function PreviewRow({
  treatment,
  title,
  rateText,
  amountText,
  note,
  caution,
  testID,
}: PreviewRowProps): ReactNode {
  return (
    <View accessible>
      <ListRow
        leading={<IconBadge {...TREATMENT_ICONS[treatment]} />}
        title={title}
        subtitle={rateText ?? undefined}
        trailing={
          <View style={styles.amount}>
            <AppText variant="title" color={amountText ? 'primary' : 'neutral'} testID={testID}>
              {amountText ?? MISSING_VALUE_TEXT}
            </AppText>
            {note ? (
              <AppText variant="caption" color="neutral">
                {note}
              </AppText>
            ) : null}
            {caution ? (
              <AppText variant="captionStrong" color="warning">
                {caution}
              </AppText>
            ) : null}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of an amount with its note, so that the rows stay still while a weight is typed.
  amount: { minHeight: 42, alignItems: 'flex-end', justifyContent: 'center' },
});
