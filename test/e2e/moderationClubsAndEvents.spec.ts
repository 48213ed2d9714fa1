import type {Club} from '@/data/api';

import {createUniqueName, expect, test, type TestUser} from '../harness';
import {getSheet} from './consoleSteps';
import {createLeague} from './leagueSteps';
import {getButton} from './matchSteps';
import {
  applyAction,
  chooseAction,
  MODERATOR_REASON,
  submitReason,
  suspendPlayer,
} from './moderationSteps';
import {createTournament} from './tournamentSteps';

function suggestClub(author: TestUser) {
  return author.api.post<Club>('/clubs', {name: createUniqueName('Club')});
}

test('an approved club is listed for other players', async ({
  createUser,
  openApp,
}) => {
  const club = await suggestClub(await createUser());
  const page = await openApp(
    await createUser({role: 'moderator'}),
    `/moderation/cases/${club.id}?kind=club`,
  );

  await applyAction(page, 'Decide', 'Approve the club');
  await getSheet(page).waitFor({state: 'hidden'});

  const playerPage = await openApp(await createUser(), '/clubs', {
    device: {location: {status: 'denied'}},
  });
  await expect(getButton(playerPage, club.name)).toBeVisible();
});

test('the author of a rejected club reads the reason', async ({
  createUser,
  openApp,
}) => {
  const author = await createUser();
  const club = await suggestClub(author);
  const page = await openApp(
    await createUser({role: 'moderator'}),
    `/moderation/cases/${club.id}?kind=club`,
  );
  const authorPage = await openApp(author, '/inbox');

  await applyAction(page, 'Decide', 'Reject the club');

  await expect(
    getButton(authorPage, `${club.name} was not added`),
  ).toContainText(MODERATOR_REASON);
});

test('a club that another moderator rejects leaves the open case screen', async ({
  createUser,
  openApp,
}) => {
  const club = await suggestClub(await createUser());
  const colleague = await createUser({role: 'moderator'});
  const page = await openApp(
    await createUser({role: 'moderator'}),
    `/moderation/cases/${club.id}?kind=club`,
  );
  await expect(getButton(page, 'Decide')).toBeVisible();

  await colleague.api.post(`/moderation/cases/${club.id}/decision`, {
    kind: 'club',
    action: 'reject_club',
    reason: MODERATOR_REASON,
  });

  await expect(page.getByText('No longer in the queue')).toBeVisible();
});

test('a league that is handed over appears in the new organizer’s console', async ({
  createUser,
  openApp,
}) => {
  const moderator = await createUser({role: 'moderator'});
  const [organizer, successor] = [await createUser(), await createUser()];
  const {group} = await createLeague(organizer);
  await suspendPlayer(moderator, organizer);
  const page = await openApp(
    moderator,
    `/moderation/cases/${group.id}?kind=league`,
  );
  const successorPage = await openApp(successor, '/organizer');
  await successorPage.getByText('Run your own league').waitFor();

  await chooseAction(page, 'Decide', 'Hand it over');
  await getSheet(page)
    .getByRole('radio', {name: successor.displayName})
    .click();
  await submitReason(page, 'Hand it over');

  await expect(getButton(successorPage, group.name)).toBeVisible();
});

test('an entrant sees that a moderator cancelled the tournament', async ({
  createUser,
  openApp,
}) => {
  const moderator = await createUser({role: 'moderator'});
  const [organizer, entrant] = [await createUser(), await createUser()];
  const path = await createTournament(organizer, {players: [entrant]});
  const tournamentId = path.split('/').pop();
  await suspendPlayer(moderator, organizer);
  const page = await openApp(
    moderator,
    `/moderation/cases/${tournamentId}?kind=tournament`,
  );
  const entrantPage = await openApp(entrant, path);

  await applyAction(page, 'Decide', 'Cancel the event');

  await expect(
    entrantPage.getByText('This tournament won’t go ahead'),
  ).toBeVisible();
});
