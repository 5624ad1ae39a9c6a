import { useRoute } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { holdSubmit } from '@/components/forms/useRecordForm';
import { pickImages, pickPdfs, recoverImages, type PickResult } from '@/lib/device/pickFiles';
import { messageOf } from '@/lib/domain/ruleError';

export type FileSource = 'camera' | 'library' | 'pdf';

export interface FilePicker {
  name: string;
  pick: (source: FileSource) => void;
  busy: boolean;
  /** The camera was refused. */
  denied: boolean;
  problem: string | undefined;
}

interface FilePickerOptions {
  /** Its Save waits for files that are being stored. */
  form?: UseFormReturn;
  /** The form value that the files are for. */
  name: string;
  longestSide: number;
  multiple: boolean;
  onPicked: (refs: string[]) => void;
}

export function useFilePicker({
  form,
  name,
  longestSide,
  multiple,
  onPicked,
}: FilePickerOptions): FilePicker {
  const route = useRoute();
  const [busy, setBusy] = useState(false);
  const [denied, setDenied] = useState(false);
  const [problem, setProblem] = useState<string>();
  const slot = `${route.name} ${JSON.stringify(route.params ?? {})} ${name}`;
  const request = { longestSide, multiple, slot };

  const receive = (picking: Promise<PickResult>): Promise<void> =>
    picking.then(
      (result) => {
        if (result.status === 'picked') onPicked(result.refs);
        if (result.status === 'denied') setDenied(true);
      },
      (error: unknown) => setProblem(messageOf(error)),
    );

  const recover = useEffectEvent(() => void receive(recoverImages(request)));
  useEffect(() => recover(), []);

  function pick(source: FileSource): void {
    setDenied(false);
    setProblem(undefined);
    const onChosen = (): void => {
      setBusy(true);
      if (form) holdSubmit(form, received);
    };
    const picking = source === 'pdf' ? pickPdfs({ onChosen }) : pickImages(source, { ...request, onChosen });
    const received = receive(picking).then(() => setBusy(false));
  }

  return { name, pick, busy, denied, problem };
}
