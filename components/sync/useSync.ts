import { router } from 'expo-router';
import { useEffect } from 'react';
import { useProfile } from '@/store/api/profileApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { startSync } from '@/store/syncControl';
import { signInDue } from '@/store/syncSlice';

/** Keeps sync running while it is on. While it is off, none of its code is even evaluated. */
export function useSync(): void {
  const dispatch = useAppDispatch();
  const isOnboarded = useProfile() !== undefined;
  const isOn = useAppSelector((state) => state.preferences.syncEnabled) && isOnboarded;
  const isSignInDue = useAppSelector((state) => state.sync.isSignInDue) && isOn;

  useEffect(() => (isOn ? startSync(dispatch) : undefined), [isOn, dispatch]);

  useEffect(() => {
    if (!isSignInDue) return;
    dispatch(signInDue(false));
    router.navigate('/settings/account');
  }, [isSignInDue, dispatch]);
}
