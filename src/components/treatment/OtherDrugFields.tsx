import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';

import { FormField } from '@/components/ui/FormField';
import { OptionCard, OptionGrid } from '@/components/ui/OptionCard';
import type { CaseEvent } from '@/domain/case-event';
import type { DrugInput } from '@/domain/drug-input';
import { TEXT_LIMITS } from '@/domain/input-schemas';

const PRESET_NAMES = [
  'Calcium',
  'Sodium bicarbonate',
  'Magnesium',
  'Naloxone',
  'Dextrose',
  'Fluid bolus',
];

interface OtherDrugFieldsProps {
  control: Control<DrugInput, unknown, CaseEvent<'drug'>['detail']>;
}

export function OtherDrugFields({ control }: OtherDrugFieldsProps): ReactNode {
  const { value: name, onChange: setName } = useController({ control, name: 'name' }).field;
  return (
    <>
      <OptionGrid>
        {PRESET_NAMES.map((presetName) => (
          <OptionCard
            key={presetName}
            title={presetName}
            isSelected={name === presetName}
            onPress={() => setName(presetName)}
          />
        ))}
      </OptionGrid>
      <FormField
        control={control}
        name="name"
        label="Drug name"
        autoCorrect={false}
        characterLimit={TEXT_LIMITS.name}
      />
      <FormField
        control={control}
        name="amountText"
        label="Amount with unit"
        placeholder="Optional"
        autoCapitalize="none"
        autoCorrect={false}
        characterLimit={TEXT_LIMITS.name}
      />
    </>
  );
}
