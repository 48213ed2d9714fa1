import {createTestUser, defineShots} from '../harness';

async function createPlayerWithLongNames() {
  const player = await createTestUser({
    displayName: 'Maximiliana-Konstantinovna Woo',
  });
  const opponent = await createTestUser({
    displayName: 'Bartholomew Featherstonehaughs',
  });
  await opponent.api.post('/matches', {
    id: crypto.randomUUID(),
    gameType: 'snooker',
    opponentId: player.id,
    framesWon: 10,
    framesLost: 12,
  });
  return player;
}

defineShots('home', {
  top: {path: '/'},
  full: {path: '/', isFullHeight: true},
  empty: {path: '/', user: 'nina', isFullHeight: true},
  longNames: {path: '/', user: createPlayerWithLongNames},
  suspended: {path: '/', user: 'sam'},
  offline: {path: '/', state: 'offline'},
  loading: {path: '/', state: 'loading'},
  error: {path: '/', state: 'error'},
});
