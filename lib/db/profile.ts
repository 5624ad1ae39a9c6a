import type { Edit, Profile } from '@/lib/domain/records';
import { PROFILE_ID } from '@/lib/domain/vocabulary';
import { findRecord } from './recordRows';
import type { Db } from './sql';
import type { Transaction } from './transaction';

/** Null until onboarding is done. */
export const findProfile = async (db: Db): Promise<Profile | null> =>
  (await findRecord(db, 'profile', PROFILE_ID)) ?? null;

export const saveProfile = (tx: Transaction, edit: Omit<Edit<'profile'>, 'id'>): Promise<Profile> =>
  tx.save('profile', { ...edit, id: PROFILE_ID });
