import { areOverlapping } from '../fields/slots';

/** A preview of the amounts that the server fixes when a challenge is posted for `period`. */
export function getPosterAmounts(grid, period) {
  const slots = grid.days
    .flatMap(day => day.slots)
    .filter(slot => areOverlapping(slot, period));
  const price = slots.reduce((sum, slot) => sum + slot.price, 0);
  const fee = slots.reduce((sum, slot) => sum + slot.fee, 0);
  return { price, fee, halfAmount: Math.ceil((price + fee) / 2) };
}
