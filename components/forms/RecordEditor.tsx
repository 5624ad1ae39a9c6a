import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, type ReactNode, type RefObject } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ask } from '@/components/ui/dialogs';
import { goBack, type ScreenProps } from '@/components/ui/Screen';
import { announce } from '@/components/ui/toasts';
import { useFormScope } from './FormScope';
import { FormScreen } from './FormScreen';
import { useRecordForm } from './useRecordForm';

interface RecordEditorProps<Values extends FieldValues, Edit> extends Omit<ScreenProps, 'footer' | 'tab'> {
  initial: Values;
  /** Turns the form's text into an edit, or throws a `RuleError`. */
  read: (values: Values) => Edit;
  /** Resolves after the commit. Resolve with false to stay on the form without a message. */
  save: (edit: Edit) => Promise<unknown>;
}

/** A whole editor: fields, Save, errors at their fields, and a question before changes are left behind. */
export function RecordEditor<Values extends FieldValues, Edit>({
  initial,
  read,
  save,
  children,
  ...screen
}: RecordEditorProps<Values, Edit>): ReactNode {
  const { t } = useTranslation();
  const editor = useRecordForm(initial, read);
  const saved = useRef(false);

  const saveAndLeave = (): void =>
    void editor.submit(async (values) => {
      if (saved.current || (await save(read(values))) === false) return;
      saved.current = true;
      announce(t('common.saved'));
      goBack(screen.backTo);
    });

  return (
    <FormScreen
      {...screen}
      of={editor}
      buttons={<Button grow label={t('common.save')} onPress={saveAndLeave} />}
    >
      <LeaveGuard saved={saved} />
      {children}
    </FormScreen>
  );
}

interface LeaveGuardProps {
  saved: RefObject<boolean>;
}

/** A component of its own, so that the first keystroke redraws only this. */
function LeaveGuard({ saved }: LeaveGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: useFormScope().form.control });

  usePreventRemove(isDirty, async ({ data }) => {
    const leaving =
      saved.current ||
      (await ask({
        title: t('common.leave.title'),
        message: t('common.leave.message'),
        answers: [{ value: 'discard', label: t('common.leave.discard'), kind: 'danger' }],
        cancelLabel: t('common.leave.stay'),
      }));
    if (leaving) navigation.dispatch(data.action);
  });
  return null;
}
