import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import { Field } from './Field';
import type { FieldProps } from './Field';

/** The props of a `Field` for a weight, a dose or an energy. It never filters what is typed. */
export const NUMBER_FIELD_PROPS = {
  inputMode: 'decimal',
  autoCorrect: false,
  selectTextOnFocus: true,
} as const;

/** A number field that is read at arm's length. */
export const LARGE_NUMBER_FIELD_PROPS = {
  ...NUMBER_FIELD_PROPS,
  variant: 'digitsHuge',
  isLabelHidden: true,
  maxFontSizeMultiplier: 1.2,
} as const;

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Called with the new text while the form still holds the previous one. */
  onBeforeChange?: (text: string) => void;
}

/** A `Field` bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  onBeforeChange,
  ...fieldProps
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onBeforeChange?.(text);
        onChange(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
