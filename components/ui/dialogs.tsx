import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { t } from '@/lib/i18n';
import { Button, type ButtonKind } from './Button';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';
import { Txt } from './Txt';

export interface Answer<Value extends string> {
  value: Value;
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
}

interface Question<Value extends string> {
  title: string;
  message?: string;
  answers: Answer<Value>[];
  cancelLabel?: string;
  /** Stays when the screen under it changes. Any other question is then cancelled. */
  outlastsScreen?: boolean;
}

interface OpenQuestion extends Question<string> {
  settle: (value: string | undefined) => void;
}

let present: ((question: OpenQuestion) => void) | undefined;

/** Asks in a dialog. Resolves with the chosen value, or undefined on Cancel. */
export function ask<Value extends string>(question: Question<Value>): Promise<Value | undefined> {
  return new Promise((resolve) =>
    present?.({ ...question, settle: (value) => resolve(value as Value | undefined) }),
  );
}

export async function confirmDelete(title: string, message?: string): Promise<boolean> {
  const answers = [{ value: 'delete', label: t('common.delete'), kind: 'danger' } as const];
  return (await ask({ title, message, answers })) === 'delete';
}

/** Mounted once at the root. Questions asked at the same time take turns. */
export function DialogHost(): ReactNode {
  const [[question], setQuestions] = useState<OpenQuestion[]>([]);

  useEffect(() => {
    const unanswered = new Set<string>();
    present = (asked) => {
      const words = `${asked.title}\n${asked.message}`;
      // A double tap asks twice before the dialog is up.
      if (unanswered.has(words)) return asked.settle(undefined);
      unanswered.add(words);
      const settle = (value?: string): void => {
        unanswered.delete(words);
        asked.settle(value);
      };
      setQuestions((waiting) => [...waiting, { ...asked, settle }]);
    };
  }, []);

  if (!question) return null;
  const answer = (value?: string): void => {
    setQuestions((waiting) => waiting.filter((other) => other !== question));
    question.settle(value);
  };
  return (
    <Sheet title={question.title} onClose={() => answer()}>
      {!question.outlastsScreen && <ScreenWatch onLeft={() => answer()} />}
      {!!question.message && <Txt>{question.message}</Txt>}
      {question.answers.map(({ value, ...button }) => (
        <Button key={value} {...button} onPress={() => answer(value)} />
      ))}
      <Button kind="secondary" label={question.cancelLabel ?? t('common.cancel')} onPress={() => answer()} />
    </Sheet>
  );
}

interface ScreenWatchProps {
  onLeft: () => void;
}

/** The browser's Back and a tapped reminder both change the screen under an open dialog. */
function ScreenWatch({ onLeft }: ScreenWatchProps): ReactNode {
  const path = usePathname();
  const [openedOn] = useState(path);
  useEffect(() => {
    if (path !== openedOn) onLeft();
  }, [path, openedOn, onLeft]);
  return null;
}
