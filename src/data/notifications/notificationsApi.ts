import {api, type Notification} from '../api';
import {buildPagedQuery} from '../api/pagination';

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    notificationPages: buildPagedQuery<object, Notification>(
      build,
      'notifications',
      params => ({url: '/notifications', params}),
    ),
  }),
});

export const {useNotificationPagesInfiniteQuery} = notificationsApi;
