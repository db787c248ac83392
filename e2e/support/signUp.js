import { callApi, createUniqueName } from './api';
import { tapButton } from './screens';

/** Waits for the code input, and returns the latest code that was sent to `email`. */
export async function readEmailCode(page, email) {
  await page.getByLabel('6-digit code').waitFor();
  const [{ subject }] = await callApi('GET', `/dev/emails?recipient=${email}`);
  return subject.match(/\d{6}/)[0];
}

/** Requests a code on the sign-in screen, and returns the one that was emailed. */
export async function requestEmailCode(page, email) {
  await page.getByLabel('Email').fill(email);
  await tapButton(page, 'Send me a code');
  return readEmailCode(page, email);
}

export async function signInThroughScreens(page, email) {
  const code = await requestEmailCode(page, email);
  await page.getByLabel('6-digit code').fill(code);
}

/** The list has a search only when it is long. */
export async function chooseRegion(page, region) {
  await page.getByRole('radiogroup', { name: 'Region' }).waitFor();
  const searchInput = page.getByLabel('Search cities');
  if (await searchInput.isVisible()) {
    await searchInput.fill(region.name);
  }
  await page.getByRole('radio', { name: region.name }).click();
}

export async function submitProfileStep(page, { nickname, username }) {
  await page.getByLabel('Nickname').fill(nickname);
  await page.getByLabel('Username').fill(username);
  await page.getByRole('checkbox', { name: '14 or over' }).click();
  await page.getByRole('checkbox', { name: 'accept the terms' }).click();
  await tapButton(page, 'Create account');
}

/** Goes from the sign-in screen to a new account. Location must be denied. */
export async function signUpThroughScreens(
  page,
  { region, role = 'player', nickname = 'Alex' },
) {
  const username = createUniqueName(role);
  const email = `${username}@kickslot.test`;
  await signInThroughScreens(page, email);
  await page
    .getByRole('radio', { name: new RegExp(`I'm an? ${role}`) })
    .click();
  await tapButton(page, 'Continue');
  await chooseRegion(page, region);
  await tapButton(page, 'Continue');
  await submitProfileStep(page, { nickname, username });
  return { email, username };
}
