import {getButton} from '../e2e/matchSteps';
import {defineShots, type TestUser} from '../harness';

async function getSetupPath(user: TestUser) {
  const {items} = await user.api.get('/players/opponents');
  return `/live?opponentId=${items[0].id}&raceTo=5`;
}

/** Starts the match and gives one frame to the panel at each of `panelIndexes`. */
async function scoreFrames({page, messages}, panelIndexes: number[]) {
  await getButton(page, messages.liveScore.start).click();
  const panels = getButton(page, messages.liveScore.frameTo.split('{{')[0]);
  for (const panelIndex of panelIndexes) {
    await panels.nth(panelIndex).click();
  }
}

defineShots('liveScore', {
  setup: {path: getSetupPath},
  suspended: {path: '/live', user: 'sam'},
  offline: {path: getSetupPath, state: 'offline'},
  playing: {
    path: getSetupPath,
    prepare: context => scoreFrames(context, [0, 1, 0]),
  },
  shotClock: {
    path: getSetupPath,
    async prepare(context) {
      const {page, messages} = context;
      await page.getByRole('tab', {name: '30'}).click();
      await scoreFrames(context, [0, 1, 0, 0]);
      await page
        .getByRole('button', {
          name: messages.liveScore.clock.start,
          exact: true,
        })
        .click();
    },
  },
  finished: {
    path: getSetupPath,
    prepare: context => scoreFrames(context, [0, 1, 0, 0, 1, 0, 0]),
  },
  options: {
    path: getSetupPath,
    async prepare(context) {
      await scoreFrames(context, [1]);
      await getButton(context.page, context.messages.liveScore.options).click();
    },
  },
});
