import { t } from '@/lib/i18n';

import { mediaUri } from './mediaStore';

export async function openPdf(id: string): Promise<void> {
  const uri = await mediaUri(id);
  if (!uri) throw new Error(t('media.missing'));
  window.open(uri, '_blank');
}
