import { createUser, decidePayment, findSaturdaySlot } from './api';
import { createTeam } from './teams';

/** Returns a new user with the `team` that they captain. */
export async function createCaptain(region, teamValues) {
  const user = await createUser(region);
  const team = await createTeam(user, { memberCount: 7, ...teamValues });
  return { ...user, team };
}

/** Posts a challenge for Saturday at 19:00, and authorises its mandate. */
export async function postChallenge(captain, field, values) {
  const { start, end } = await findSaturdaySlot(captain, field);
  const challenge = await captain.post('/challenges', {
    teamId: captain.team.id,
    fieldId: field.id,
    start,
    end,
    level: 'intermediate',
    ageMin: 25,
    ageMax: 35,
    ...values,
  });
  const mandatePath = `/challenges/${challenge.id}/mandate`;
  const { url } = await captain.post(mandatePath);
  await decidePayment({ providerRef: url.split('/').pop() }, 'approve');
  await captain.post(`${mandatePath}/refresh`);
  return challenge;
}
