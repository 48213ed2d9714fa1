import type {Account} from '@/data/api';

import {createUniqueName, expect, test} from '../harness';
import {getSheet} from './consoleSteps';
import {getButton} from './matchSteps';
import {chooseAction, submitReason} from './moderationSteps';

test('an edited city shows its new region', async ({
  createUser,
  openApp,
  city,
}) => {
  const region = createUniqueName('County');
  const page = await openApp(
    await createUser({role: 'moderator'}),
    '/moderation/cities',
  );

  await page.getByRole('searchbox').fill(city);
  await chooseAction(page, city, 'Edit the city');
  await page.getByRole('textbox', {name: 'Region'}).fill(region);
  await submitReason(page, 'Edit the city');

  await expect(getButton(page, city)).toContainText(region);
});

test('a merged city adds its player to the city that is kept', async ({
  createUser,
  openApp,
  city,
}) => {
  const misspelledCity = `${city}x`;
  await createUser({city: misspelledCity});
  const page = await openApp(
    await createUser({role: 'moderator'}),
    '/moderation/cities',
  );

  await page.getByRole('searchbox').fill(city);
  await chooseAction(page, misspelledCity, 'Merge into another city');
  await getSheet(page).getByRole('searchbox').fill(city);
  await page.getByRole('radio', {name: city}).click();
  await submitReason(page, 'Merge into another city');

  await expect(getButton(page, misspelledCity)).toBeHidden();
  await expect(getButton(page, city)).toContainText('2 players');
});

test('renaming a city to an existing one offers the merge', async ({
  createUser,
  openApp,
  city,
}) => {
  const misspelledCity = createUniqueName('Town');
  const player = await createUser({city: misspelledCity});
  const page = await openApp(
    await createUser({role: 'moderator'}),
    '/moderation/cities',
  );

  await page.getByRole('searchbox').fill(misspelledCity);
  await chooseAction(page, misspelledCity, 'Edit the city');
  await page.getByRole('textbox', {name: 'Name'}).fill(city);
  await submitReason(page, 'Edit the city');
  await getButton(page, 'Merge into another city').click();

  await expect
    .poll(async () => (await player.api.get<Account>('/me')).city.name)
    .toBe(city);
});
