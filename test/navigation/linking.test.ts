import {getStateFromPath} from '@react-navigation/native';

import {linking} from '@/navigation/linking';

function resolveRoutes(path: string) {
  return getStateFromPath(path, linking.config)?.routes ?? [];
}

test('a link opens its scene above the tabs', () => {
  expect(resolveRoutes('matches/42/confirm')).toMatchObject([
    {name: 'Tabs'},
    {name: 'ConfirmResult', params: {matchId: '42'}},
  ]);
});

test('a fixed segment takes precedence over an id', () => {
  expect(resolveRoutes('invites/new?opponentId=7').at(-1)?.name).toBe(
    'InviteForm',
  );
});

test('valid parameters are parsed', () => {
  expect(
    resolveRoutes('record?gameType=snooker&framesWon=5').at(-1)?.params,
  ).toEqual({gameType: 'snooker', framesWon: 5});
});

test('invalid parameters are dropped', () => {
  expect(
    resolveRoutes('record?gameType=darts&framesWon=-1&framesLost=51').at(-1)
      ?.params,
  ).toEqual({});
});
