import {defineShots} from '../harness';

defineShots('profile', {
  player: {path: '/profile'},
  moderator: {path: '/profile', user: 'max', isFullHeight: true},
  suspended: {path: '/profile', user: 'sam'},
});
