import { createContext, use, useMemo, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { View } from 'react-native';
import type { RecordForm } from './useRecordForm';

interface Scope {
  form: UseFormReturn;
  frames: Map<string, View>;
}

const ScopeContext = createContext<Scope | undefined>(undefined);

interface FormScopeProps<Values extends FieldValues> {
  of: RecordForm<Values>;
  children: ReactNode;
}

/** Gives fields their form. `FormScreen` has one; a form in a `Sheet` adds its own. */
export function FormScope<Values extends FieldValues>({
  of: { form, frames },
  children,
}: FormScopeProps<Values>): ReactNode {
  const scope = useMemo(() => ({ form: form as unknown as UseFormReturn, frames }), [form, frames]);
  return <ScopeContext value={scope}>{children}</ScopeContext>;
}

export function useFormScope<Values extends FieldValues = FieldValues>(): {
  form: UseFormReturn<Values>;
  frames: Map<string, View>;
} {
  const scope = use(ScopeContext);
  if (!scope) throw new Error('A field must be inside a FormScope');
  return scope as unknown as { form: UseFormReturn<Values>; frames: Map<string, View> };
}

interface Field<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Subscribes to one field alone, so that a keystroke redraws nothing else. */
export function useField<Value = string>(name: string): Field<Value> {
  const control: Control = useFormScope().form.control;
  const { field, fieldState } = useController({ name, control });
  return { value: field.value as Value, onChange: field.onChange, error: fieldState.error?.message };
}
