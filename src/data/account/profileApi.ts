import type {PickedPhoto} from '@/services';

import {api, type Account} from '../api';

// The server also announces these changes, but the socket may be down.
const PROFILE_TAGS = ['account', 'clubs'] as const;

export const {
  useUpdateProfileMutation,
  useRemovePhotoMutation,
  useUploadPickedPhotoMutation,
} = api
  .enhanceEndpoints({
    endpoints: {
      updateProfile: {invalidatesTags: PROFILE_TAGS},
      removePhoto: {invalidatesTags: ['account']},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      uploadPickedPhoto: build.mutation<Account, PickedPhoto>({
        query: ({file}) => {
          const body = new FormData();
          body.append('photo', file);
          return {url: '/me/photo', method: 'PUT', body};
        },
        invalidatesTags: ['account'],
      }),
    }),
  });
