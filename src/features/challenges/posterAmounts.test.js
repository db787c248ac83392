import { getPosterAmounts } from './posterAmounts';

const createPeriod = (startHour, endHour) => ({
  start: `2027-01-16T${startHour}:00:00+01:00`,
  end: `2027-01-16T${endHour}:00:00+01:00`,
});
const grid = {
  days: [
    {
      slots: [
        { ...createPeriod(17, 18), price: 5005, fee: 400 },
        { ...createPeriod(18, 19), price: 15000, fee: 1200 },
        { ...createPeriod(19, 20), price: 10000, fee: 800 },
      ],
    },
  ],
};

test('the posting team pays the odd minor unit', () => {
  expect(getPosterAmounts(grid, createPeriod(17, 18)).halfAmount).toBe(2703);
});

test("the amounts are the sums of the period's slots", () => {
  expect(getPosterAmounts(grid, createPeriod(18, 20))).toEqual({
    price: 25000,
    fee: 2000,
    halfAmount: 13500,
  });
});
