import {screen} from '@testing-library/react-native';

import {LeagueResultFormScene} from '@/scenes/leagueResultForm';
import {SeasonFormScene} from '@/scenes/seasonForm';

import {TestPhone} from '../data/TestPhone';
import {renderScene, serveResponse} from './renderScene';

describe.each([
  ['result', LeagueResultFormScene],
  ['season', SeasonFormScene],
])('the %s form', (_name, scene) => {
  async function openForm(group: object) {
    const phone = await TestPhone.create();
    await serveResponse(phone, 'GET /leagues/ladder', {id: 'ladder', group});
    await renderScene(phone, scene, {leagueId: 'ladder'});
  }

  test('turns away a player who is not the organizer', async () => {
    await openForm({organizerId: 'tom', isCancelled: false});

    expect(screen.getByText('For the organizer only')).toBeOnTheScreen();
  });

  test('says when the league has ended', async () => {
    await openForm({organizerId: 'mira', isCancelled: true});

    expect(screen.getByText('League ended')).toBeOnTheScreen();
  });
});
