import { renderRouter, screen } from 'expo-router/testing-library';
import { logbook } from '@/store/logbook';
import { fillLogbook } from './sampleLogbook';

/** Renders the whole app at `path`. The tests of one file share one database. */
export async function startPhoneApp(records = {}, path = '/') {
  await fillLogbook(logbook, {
    profile: [{ name: 'Test Engineer', licenceNumber: 'UK.66.123456A' }],
    ...records,
  });
  renderRouter('./app', { initialUrl: path });
  await screen.findAllByRole('heading', {}, { timeout: 30_000 });
}
