import {defineShots} from '../harness';

defineShots('stats', {
  top: {path: '/stats'},
  full: {path: '/stats', isFullHeight: true},
  settling: {path: '/stats?gameType=snooker'},
  scrubbing: {
    path: '/stats',
    async prepare({page, messages}) {
      await page
        .getByRole('radio', {name: messages.stats.rangeNames.year})
        .click();
      await page.getByRole('slider').hover();
      await page.mouse.down();
    },
  },
  empty: {path: '/stats', user: 'nina'},
  suspended: {path: '/stats', user: 'sam'},
  offline: {path: '/stats', state: 'offline'},
  loading: {path: '/stats', state: 'loading'},
  error: {path: '/stats', state: 'error'},
});
