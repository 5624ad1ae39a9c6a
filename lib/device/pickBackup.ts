import { getDocumentAsync } from 'expo-document-picker';
import type { SourceFile } from '@/lib/backup/types';
import { discardPicked } from './pickedFile';
import { sourceOf } from './pickedSource';

export interface PickedBackup extends SourceFile {
  /** Removes the picker's copy. */
  discard: () => void;
}

/** Null when the user cancels. Any type of file is offered, since mail and chat apps rename them. */
export async function pickBackup(): Promise<PickedBackup | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const asset = assets?.[0];
  return asset ? { ...sourceOf(asset), discard: () => discardPicked(asset.uri) } : null;
}
