import { billing } from '@/lib/billing/billing';
import { freeSavesLeft, readEntitlement } from '@/lib/billing/entitlement';
import { logbookApi, outcomeOf } from './logbookApi';

export interface Allowance {
  unlocked: boolean;
  savesLeft: number;
}

export type UnlockAction = 'purchaseScanUnlock' | 'restorePurchases';

const readAllowance = async (): Promise<Allowance> => ({
  unlocked: await billing.isUnlocked(),
  savesLeft: freeSavesLeft(await readEntitlement()),
});

export const scanApi = logbookApi.enhanceEndpoints({ addTagTypes: ['allowance'] }).injectEndpoints({
  endpoints: (build) => ({
    scanAllowance: build.query<Allowance, void>({
      queryFn: () => outcomeOf(readAllowance()),
      providesTags: ['allowance'],
    }),
    unlockScans: build.mutation({
      queryFn: (action: UnlockAction) => outcomeOf(billing[action]()),
      invalidatesTags: ['allowance'],
    }),
  }),
});

export const { useScanAllowanceQuery, useUnlockScansMutation } = scanApi;
