import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { View } from 'react-native';
import { fieldProblemsOf, messageOf } from '@/lib/domain/ruleError';

export interface RecordForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /**
   * Runs an action on the values, one at a time, so that a double tap saves once. A `RuleError`
   * lands at its fields and any other failure above the buttons. Resolves with whether it worked.
   */
  submit: (action: (values: Values) => Promise<unknown>) => Promise<boolean>;
  failure: string | undefined;
  /** Counts refused submits, so that the screen can scroll to the first error each time. */
  refusals: number;
  /** The frames of the fields on screen. */
  frames: Map<string, View>;
}

const arriving = new WeakMap<object, Promise<unknown>>();

/** Makes a submit wait for a value that is on its way into the form, such as a photo being resized. */
export function holdSubmit(form: UseFormReturn, until: Promise<void>): void {
  arriving.set(form.control, Promise.all([arriving.get(form.control), until]));
}

/** `check` throws a `RuleError` for bad values. While errors show, it reruns so that they follow the text. */
export function useRecordForm<Values extends FieldValues>(
  initial: Values,
  check?: (values: Values) => unknown,
): RecordForm<Values> {
  const form = useForm<Values>({ defaultValues: initial as DefaultValues<Values> });
  const [frames] = useState(() => new Map<string, View>());
  const [failure, setFailure] = useState<string>();
  const [refusals, setRefusals] = useState(0);
  const busy = useRef(false);
  const flagged = useRef(new Set<Path<Values>>());

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => {
          if (flagged.current.size === 0 || !name) return;
          const remaining = problemsIn(() => check?.(values));
          // Removing a row of a list moves the errors under it to other names.
          const names = new Set([...flagged.current, ...(frames.keys() as Iterable<Path<Values>>)]);
          flagged.current.clear();
          for (const field of names) {
            const [shown, message] = [form.getFieldState(field).error?.message, remaining[field]];
            if (shown === undefined) continue;
            if (message === undefined) form.clearErrors(field);
            else flagged.current.add(field);
            if (message !== undefined && message !== shown) form.setError(field, { message });
          }
        },
      }),
    [form, frames, check],
  );

  async function attempt(action: (values: Values) => Promise<unknown>): Promise<boolean> {
    if (flagged.current.size > 0) form.clearErrors();
    flagged.current.clear();
    try {
      if (arriving.has(form.control)) await arriving.get(form.control);
      await action(form.getValues());
      setFailure(undefined);
      return true;
    } catch (error) {
      const values = form.getValues();
      const problems = Object.entries(fieldProblemsOf(error));
      const placed = problems.filter(([field]) => (field.split('.')[0] ?? '') in values);
      for (const [field, message] of placed) {
        flagged.current.add(field as Path<Values>);
        form.setError(field as Path<Values>, { message });
      }
      setFailure(placed.length > 0 && placed.length === problems.length ? undefined : messageOf(error));
      setRefusals((count) => count + 1);
      return false;
    }
  }

  async function submit(action: (values: Values) => Promise<unknown>): Promise<boolean> {
    if (busy.current) return false;
    busy.current = true;
    return attempt(action).finally(() => (busy.current = false));
  }

  return { form, submit, failure, refusals, frames };
}

function problemsIn(check: () => unknown): Record<string, string> {
  try {
    check();
    return {};
  } catch (error) {
    return fieldProblemsOf(error);
  }
}
