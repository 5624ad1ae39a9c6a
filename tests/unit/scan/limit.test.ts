import AsyncStorage from '@react-native-async-storage/async-storage';
import { billing, LOCAL_OUTCOME_KEY } from '@/lib/billing/billing';
import { freeSavesLeft, readEntitlement, withinScanLimit } from '@/lib/billing/entitlement';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const used = (scanSavesUsed) => AsyncStorage.setItem('entitlement', JSON.stringify({ scanSavesUsed }));
const save = jest.fn(async () => 'saved');

beforeEach(async () => {
  save.mockClear();
  await AsyncStorage.clear();
});

it('allows exactly 14 saves, even when they overlap', async () => {
  const outcomes = await Promise.all(Array.from({ length: 16 }, () => withinScanLimit(save)));
  expect(outcomes).toEqual([...Array(14).fill('saved'), 'blocked', 'blocked']);
  expect(save).toHaveBeenCalledTimes(14);
  expect(await readEntitlement()).toEqual({ scanUnlocked: false, scanSavesUsed: 14 });
});

it('does not count a save that fails', async () => {
  await used(13);
  await expect(withinScanLimit(() => Promise.reject(new Error('full')))).rejects.toThrow('full');
  expect(freeSavesLeft(await readEntitlement())).toBe(1);
  expect(await withinScanLimit(save)).toBe('saved');
});

it('stays blocked after a cancelled or failed purchase, and saves after one that succeeds', async () => {
  await used(14);
  await AsyncStorage.setItem(LOCAL_OUTCOME_KEY, 'cancel');
  expect(await billing.purchaseScanUnlock()).toBe('cancelled');
  await AsyncStorage.setItem(LOCAL_OUTCOME_KEY, 'fail');
  await expect(billing.purchaseScanUnlock()).rejects.toThrow('did not go through');
  expect(await withinScanLimit(save)).toBe('blocked');

  await AsyncStorage.setItem(LOCAL_OUTCOME_KEY, 'succeed');
  expect(await billing.purchaseScanUnlock()).toBe('unlocked');
  expect(await withinScanLimit(save)).toBe('saved');
  expect(await readEntitlement()).toEqual({
    scanUnlocked: true,
    scanSavesUsed: 15,
    lastVerifiedAt: expect.any(String),
  });
});

it('restores only what was purchased', async () => {
  expect(await billing.restorePurchases()).toBe('nothingToRestore');
  await billing.purchaseScanUnlock();
  await used(14);
  expect(await billing.isUnlocked()).toBe(false);
  expect(await billing.restorePurchases()).toBe('unlocked');
  expect(await billing.isUnlocked()).toBe(true);
});
