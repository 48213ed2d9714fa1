import {randomUUID} from 'node:crypto';

import {defineShots, pickDateTime, waitForSignInCode} from '../harness';

async function requestCode({page, messages}) {
  const email = `alex.${randomUUID().slice(0, 4)}@cueline.test`;
  await page
    .getByRole('textbox', {name: messages.signIn.email.label})
    .fill(email);
  await page.getByRole('button', {name: messages.signIn.email.submit}).click();
  await page.getByText(messages.signIn.code.heading).waitFor();
  return waitForSignInCode(email);
}

function fillCode({page, messages}, code: string) {
  return page
    .getByRole('textbox', {name: messages.signIn.code.label, exact: true})
    .fill(code);
}

async function openProfileStep(context) {
  await fillCode(context, await requestCode(context));
  await context.page
    .getByText(context.messages.signIn.profile.heading)
    .waitFor();
}

const signedOut = {user: null, path: '/'};

defineShots('signIn', {
  welcome: signedOut,
  code: {
    ...signedOut,
    async prepare(context) {
      await requestCode(context);
      await fillCode(context, '482');
    },
  },
  wrongCode: {
    ...signedOut,
    async prepare(context) {
      const code = await requestCode(context);
      await fillCode(context, code === '000000' ? '111111' : '000000');
    },
  },
  profile: {
    ...signedOut,
    async prepare(context) {
      const {page, messages} = context;
      await openProfileStep(context);
      await page.getByLabel(messages.signIn.profile.name).fill('Alex Novak');
      await page.getByLabel(messages.signIn.profile.birthDate).click();
      await pickDateTime(page, '1994-05-17');
      await page.getByLabel(messages.city.label).fill('Le');
      await page.getByRole('button', {name: 'Leeds'}).waitFor();
    },
  },
  profileErrors: {
    ...signedOut,
    async prepare(context) {
      await openProfileStep(context);
      await context.page
        .getByRole('button', {name: context.messages.signIn.profile.submit})
        .click();
    },
  },
});
