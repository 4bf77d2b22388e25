import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FormField, LARGE_NUMBER_FIELD_PROPS } from '@/components/ui/FormField';
import { OptionCard, OptionGrid } from '@/components/ui/OptionCard';
import { Footnote } from '@/components/ui/Footnote';
import { Segments, createSegmentOptions } from '@/components/ui/Segments';
import { TAPE_ZONES, describeTypicalAge, estimateWeightKg } from '@/domain/weight';
import type { PatientForm } from '@/hooks/usePatientForm';
import { createStyleHook } from '@/providers/ThemeProvider';
import { RADIUS, TAPE_COLORS } from '@/theme';

const SOURCE_OPTIONS = createSegmentOptions({ typed: 'Weight', tape: 'Length tape color' });

interface PediatricWeightFieldsProps {
  patientForm: PatientForm;
  autoFocus: boolean;
}

/** A typed weight with its typical age, or an estimate from a length-tape color. */
export function PediatricWeightFields({
  patientForm: { form, input, patient },
  autoFocus,
}: PediatricWeightFieldsProps): ReactNode {
  const ageHint = patient?.weightKg ? `${describeTypicalAge(patient.weightKg)} ` : '';
  return (
    <>
      <Segments
        label="Weight source"
        options={SOURCE_OPTIONS}
        value={input.weightSource}
        onChange={(weightSource) => form.setValue('weightSource', weightSource)}
      />
      {input.weightSource === 'typed' ? (
        <>
          <FormField
            {...LARGE_NUMBER_FIELD_PROPS}
            control={form.control}
            name="weightText"
            label="Weight in kilograms"
            unit="kg"
            autoFocus={autoFocus}
            testID="weight-input"
          />
          {patient && <Footnote>{`${ageHint}Kilograms, not pounds.`}</Footnote>}
        </>
      ) : (
        <>
          <TapeZones
            selectedKg={input.tapeWeightKg}
            onSelect={(weightKg) => form.setValue('tapeWeightKg', weightKg)}
          />
          <Footnote>
            An estimate. Use a measured or parent-reported weight if you have one.
          </Footnote>
        </>
      )}
    </>
  );
}

interface TapeZonesProps {
  selectedKg: number | null;
  onSelect: (weightKg: number) => void;
}

function TapeZones({ selectedKg, onSelect }: TapeZonesProps): ReactNode {
  const styles = useStyles();
  return (
    <OptionGrid columnCount={3}>
      {TAPE_ZONES.map((zone) => (
        <OptionCard
          key={zone.color}
          title={zone.label}
          subtitle={`${zone.minKg}–${zone.maxKg} kg`}
          leading={<View style={[styles.swatch, { backgroundColor: TAPE_COLORS[zone.color] }]} />}
          isSelected={selectedKg === estimateWeightKg(zone)}
          onPress={() => onSelect(estimateWeightKg(zone))}
        />
      ))}
    </OptionGrid>
  );
}

const useStyles = createStyleHook((colors) => ({
  swatch: {
    width: 16,
    height: 36,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
