import type { NotificationCategories, Profile, ProfileChanges } from '@kayoeru/contract/profile';
import { api, keptOffline } from '@/core/network/api';
import { defineEdit } from '@/core/offline/outbox';
import { defineOverlay } from '@/core/offline/overlay';

/** What scores and commutes depend on. Changing it needs a connection, or old figures would stand under new labels. */
export type Viewpoint = Pick<ProfileChanges, 'homeStationId' | 'scoreScale' | 'schoolStartTime' | 'childSex'>;

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    profile: build.query<Profile, void>({ query: () => ({ url: '/profile' }), ...keptOffline('Profile') }),
    changeViewpoint: build.mutation<Profile, Viewpoint>({
      query: (data) => ({ url: '/profile', method: 'PUT', data }),
      invalidatesTags: (profile) => (profile ? ['Profile', 'Viewpoint'] : []),
      // The new value is on show by the time its form closes.
      onQueryStarted: async (_, { dispatch, queryFulfilled }): Promise<void> => {
        const reply = await queryFulfilled.catch(() => null);
        if (reply) dispatch(profileApi.util.updateQueryData('profile', undefined, () => reply.data));
      },
    }),
  }),
});

export const preferencesChanged = defineEdit<Partial<NotificationCategories & Pick<Profile, 'language'>>>(
  'profile/preferencesChanged',
  {
    subject: () => 'profile',
    merge: (older, newer) => ({ ...older, ...newer }),
    request: (data) => ({ url: '/profile', method: 'PUT', data }),
    refreshes: ['Notification'],
  },
);

export const useProfileWithEdits = defineOverlay<Profile>(profileApi.endpoints.profile, (edits) =>
  edits.addCase(preferencesChanged, (profile, { payload }) => ({ ...profile, ...payload })),
);
