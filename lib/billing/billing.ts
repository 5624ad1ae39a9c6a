import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from '@/lib/i18n';
import { readEntitlement, recordUnlock } from './entitlement';

/** What an app store's billing must provide. A failure rejects with an error fit to show. */
export interface Billing {
  purchaseScanUnlock(): Promise<'unlocked' | 'cancelled'>;
  restorePurchases(): Promise<'unlocked' | 'cancelled' | 'nothingToRestore'>;
  isUnlocked(): Promise<boolean>;
}

/** Tests store `cancel` or `fail` here. Anything else succeeds. */
export const LOCAL_OUTCOME_KEY = 'billing.localOutcome';
/** Stands where the store's own record of a purchase would. */
const LOCAL_RECEIPT_KEY = 'billing.localReceipt';

async function isConfirmed(): Promise<boolean> {
  const outcome = await AsyncStorage.getItem(LOCAL_OUTCOME_KEY);
  if (outcome === 'fail') throw new Error(t('scan.unlock.failed'));
  return outcome !== 'cancel';
}

/** The local version, which takes no payment. */
export const billing: Billing = {
  async purchaseScanUnlock() {
    if (!(await isConfirmed())) return 'cancelled';
    await AsyncStorage.setItem(LOCAL_RECEIPT_KEY, new Date().toISOString());
    await recordUnlock();
    return 'unlocked';
  },

  async restorePurchases() {
    if (!(await isConfirmed())) return 'cancelled';
    if (!(await AsyncStorage.getItem(LOCAL_RECEIPT_KEY))) return 'nothingToRestore';
    await recordUnlock();
    return 'unlocked';
  },

  async isUnlocked() {
    return (await readEntitlement()).scanUnlocked;
  },
};
