import {createTestUser, defineShots} from '../harness';

async function createFirstTimeWinner() {
  const [winner, loser] = [await createTestUser(), await createTestUser()];
  const id = crypto.randomUUID();
  await winner.api.post('/matches', {
    id,
    gameType: 'pool',
    opponentId: loser.id,
    framesWon: 5,
    framesLost: 3,
  });
  await loser.api.post(`/matches/${id}/confirm`);
  return winner;
}

defineShots('achievements', {
  full: {path: '/achievements', isFullHeight: true},
  empty: {path: '/achievements', user: 'nina'},
  reveal: {path: '/achievements', user: createFirstTimeWinner},
  suspended: {path: '/achievements', user: 'sam'},
  offline: {path: '/achievements', state: 'offline'},
  loading: {path: '/achievements', state: 'loading'},
  error: {path: '/achievements', state: 'error'},
});
