// Arranges data through the API, so that a flow uses the screens only for what it checks.
import { randomUUID } from 'node:crypto';
import { API_URL } from './addresses';

const WEEKEND_RULE = {
  weekdays: [6, 7],
  start_hour: 0,
  end_hour: 24,
  multiplier_pct: 150,
};

export async function callApi(method, path, { body, token } = {}) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(
      `${method} ${path} failed: status=${response.status}, body=${text}`,
    );
  }
  return text ? JSON.parse(text) : null;
}

export const createUniqueName = prefix =>
  `${prefix}_${randomUUID().slice(0, 6)}`;

/** Returns the account, with its `token` and functions that call the API as that user. */
export async function signInUser(request) {
  const { token, user } = await callApi('POST', '/dev/sign-in', {
    body: request,
  });
  const createCall = method => (path, body) =>
    callApi(method, path, { body, token });
  return {
    ...user,
    token,
    get: createCall('GET'),
    post: createCall('POST'),
    put: createCall('PUT'),
    patch: createCall('PATCH'),
    delete: createCall('DELETE'),
  };
}

export function createUser(
  region,
  { nickname = 'Dani', role = 'player' } = {},
) {
  const username = createUniqueName(role);
  return signInUser({
    email: `${username}@kickslot.test`,
    onboarded: true,
    regionId: region.id,
    username,
    nickname,
    role,
  });
}

export const createRegion = columns =>
  callApi('POST', '/dev/regions', {
    body: { name: createUniqueName('Region'), ...columns },
  });

/** Creates a listed complex, and returns its fields. Overrides use column names. */
export const createComplex = (
  owner,
  { complex = {}, fields = [{ price_rules: [WEEKEND_RULE] }] } = {},
) =>
  owner.post('/dev/complexes', { regionId: owner.region.id, complex, fields });

/** Moves the clock of every flow, and runs the jobs that are due. */
export const advanceClock = advanceSeconds =>
  callApi('POST', '/dev/clock', { body: { advanceSeconds } });

export const decidePayment = (payment, decision) =>
  callApi('POST', `/dev/payments/${payment.providerRef}/${decision}`);

/** Returns the first free slot at `time` on a Saturday that is at least 3 days away. */
export async function findSaturdaySlot(user, field, time = '19:00') {
  const { days } = await user.get(`/fields/${field.id}/slots`);
  return days
    .slice(3)
    .filter(({ date }) => new Date(date).getUTCDay() === 6)
    .flatMap(day => day.slots)
    .find(slot => slot.status === 'free' && slot.start.includes(`T${time}`));
}

export async function createPaidBooking(
  user,
  field,
  { start, end },
  { kind = 'deposit', ...request } = {},
) {
  const { id } = await user.post('/bookings', {
    fieldId: field.id,
    start,
    end,
    ...request,
  });
  await decidePayment(
    await user.post('/payments', { bookingId: id, kind }),
    'approve',
  );
  return user.get(`/bookings/${id}`);
}
