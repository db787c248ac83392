import { createPaidBooking, findSaturdaySlot } from './api';
import { getBookingMatch } from './teams';

/** Books a Saturday slot with its deposit. Returns the `match` and its invitation `code`. */
export async function createInvitableMatch(booker, field) {
  const slot = await findSaturdaySlot(booker, field);
  const booking = await createPaidBooking(booker, field, slot);
  const match = await getBookingMatch(booker, booking);
  await booker.post(`/matches/${match.id}/invite-link`);
  const { inviteUrl } = await booker.get(`/matches/${match.id}/attendance`);
  return { match, code: inviteUrl.split('/').pop() };
}
