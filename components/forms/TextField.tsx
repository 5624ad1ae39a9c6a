import type { ReactNode } from 'react';
import { Input, type InputProps } from '@/components/ui/Input';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './FormScope';

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'value' | 'children'> {
  /** Shown under the input. */
  children?: ReactNode;
}

export function TextField({
  name,
  label,
  hint,
  half,
  onChangeText,
  children,
  ...input
}: TextFieldProps): ReactNode {
  const { value, onChange, error } = useField(name);
  return (
    <FieldFrame name={name} label={label} hint={hint} half={half} error={error}>
      <Input
        aria-label={label}
        testID={`field-${name}`}
        value={value}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        invalid={!!error}
        {...input}
      />
      {children}
    </FieldFrame>
  );
}
