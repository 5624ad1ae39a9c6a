import type { ReactNode } from 'react';
import { FieldFrame, type FieldProps } from '@/components/forms/FieldFrame';
import { useField, useFormScope } from '@/components/forms/FormScope';
import { AttachmentStrip } from './AttachmentStrip';
import { PickButtons } from './PickButtons';
import { useFilePicker } from './useFilePicker';

/** Keeps a photographed A4 page or a data plate readable. */
const LONGEST_SIDE = 2400;

interface AttachmentsFieldProps extends FieldProps {
  allowPdf?: boolean;
}

/** The form value is a list of `media:` references. Removing one leaves its file, which other records may name. */
export function AttachmentsField({ allowPdf, ...frame }: AttachmentsFieldProps): ReactNode {
  const { form } = useFormScope();
  const { value = [], onChange, error } = useField<string[] | undefined>(frame.name);
  const picker = useFilePicker({
    form,
    name: frame.name,
    longestSide: LONGEST_SIDE,
    multiple: true,
    // The list may have changed while the picker was open.
    onPicked: (refs) => onChange([...(form.getValues(frame.name) ?? []), ...refs]),
  });
  return (
    <FieldFrame {...frame} error={error}>
      <AttachmentStrip uris={value} onRemove={(uri) => onChange(value.filter((other) => other !== uri))} />
      <PickButtons picker={picker} allowPdf={allowPdf} />
    </FieldFrame>
  );
}
