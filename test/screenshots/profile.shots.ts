import {createTestUser, defineShots} from '../harness';

defineShots('profile', {
  player: {path: '/profile'},
  moderator: {path: '/profile', user: 'max', isFullHeight: true},
  longName: {
    path: '/profile',
    user: () => createTestUser({displayName: 'Aleksandra Konstantinopolskaya'}),
  },
  offline: {path: '/profile', state: 'offline'},
  suspended: {path: '/profile', user: 'sam'},
});
