import {defineShots, type Shot} from '../harness';

function openSheet(path: string, getLabel: (settings) => string): Shot {
  return {
    path,
    prepare: ({page, messages}) =>
      page.getByRole('button', {name: getLabel(messages.settings)}).click(),
  };
}

defineShots('settings', {
  full: {path: '/settings', isFullHeight: true},
  permissionDenied: {
    path: '/settings',
    device: {notificationPermission: 'denied'},
  },
  loading: {path: '/settings', state: 'loading'},
  error: {path: '/settings', state: 'error'},
  offline: {path: '/settings', state: 'offline'},
  suspended: {path: '/settings', user: 'sam'},
  language: openSheet('/settings', ({appearance}) => appearance.language),
  signOut: openSheet('/settings', ({signOut}) => signOut.label),
  deletion: openSheet('/settings', ({deletion}) => deletion.label),
  editProfile: {path: '/settings/profile'},
  photo: openSheet(
    '/settings/profile',
    ({editProfile}) => editProfile.addPhoto,
  ),
});
