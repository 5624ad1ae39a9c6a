import type { ReactNode } from 'react';
import { DateInput } from '@/components/ui/DateInput';
import type { DateInputProps } from '@/components/ui/DateInput.types';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './FormScope';

interface DateFieldProps extends FieldProps, Pick<DateInputProps, 'withTime' | 'optional' | 'startFrom'> {}

export function DateField({ withTime, optional, startFrom, ...frame }: DateFieldProps): ReactNode {
  const { value, onChange, error } = useField(frame.name);
  return (
    <FieldFrame {...frame} error={error}>
      <DateInput
        label={frame.label}
        value={value}
        onChange={onChange}
        withTime={withTime}
        optional={optional}
        startFrom={startFrom}
        invalid={!!error}
        testID={`field-${frame.name}`}
      />
    </FieldFrame>
  );
}
