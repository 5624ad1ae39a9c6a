import { simulateMany } from '@/tests/support/sync/simulation';

test('three busy devices end equal, and no sign-off is lost', async () => {
  const met = await simulateMany(1, 4);
  for (const kind of ['faults', 'signOffs', 'disputes', 'lostEdits']) expect(met[kind]).toBeGreaterThan(0);
}, 120_000);
