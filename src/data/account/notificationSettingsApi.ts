import {api} from '../api';

/** A switch moves at once, and moves back if the request fails. */
export const {useUpdateNotificationSettingsMutation} = api.enhanceEndpoints({
  endpoints: {
    updateNotificationSettings: {
      // A refetch could arrive between two quick changes and revert the second.
      invalidatesTags: [],
      onQueryStarted(
        {notificationSettingsRequest},
        {dispatch, queryFulfilled},
      ) {
        const patch = dispatch(
          api.util.updateQueryData(
            'getNotificationSettings',
            undefined,
            settings => ({...settings, ...notificationSettingsRequest}),
          ),
        );
        queryFulfilled.catch(patch.undo);
      },
    },
  },
});
