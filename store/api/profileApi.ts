import { findProfile, saveProfile } from '@/lib/db/profile';
import type { Profile } from '@/lib/domain/records';
import { useAppSelector } from '@/store/hooks';
import { logbookApi, reading, writing } from './logbookApi';

export const profileApi = logbookApi.injectEndpoints({
  endpoints: (build) => ({
    profile: build.query(reading(findProfile, 'profile')),
    saveProfile: build.mutation(writing(saveProfile)),
  }),
});

export const { useProfileQuery, useSaveProfileMutation } = profileApi;

const selectProfile = profileApi.endpoints.profile.select();

/** The launch gate keeps the profile loaded, so behind onboarding it is always there. */
export const useProfile = (): Profile | undefined =>
  useAppSelector((state) => selectProfile(state).data) ?? undefined;
