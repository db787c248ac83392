import { expect } from '@playwright/test';
import { formatDate, getDatePart } from '../../src/utils/time';
import { createUniqueName } from './api';
import { tapButton } from './screens';

/** Returns the grid cell whose label starts with `text`, such as "Field 1 19:00, Free". */
export const getCell = (page, text) =>
  page.getByRole('button', { name: new RegExp(`^${text}`) });

export async function goToDate(page, dateOrTime) {
  await tapButton(page, 'Go to a date');
  await page.getByLabel('Pick a date').fill(getDatePart(dateOrTime));
  await tapButton(page, 'Done');
  const name = new RegExp(`^${formatDate(dateOrTime, 'EEEE d MMMM')}`);
  await expect(page.getByRole('radio', { name })).toBeChecked();
  await expect(page.getByRole('radio', { name })).toBeInViewport();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}

export const createReservation = (owner, field, { start, end }, request) =>
  owner.post(`/owner/complexes/${field.complex.id}/reservations`, {
    idempotencyKey: createUniqueName('key'),
    customerName: 'Sergio Marín',
    customerPhone: '+34 600 111 222',
    periods: [{ fieldId: field.id, start, end }],
    ...request,
  });

/** Returns the schedule's row at the local `time` ("19:00") of `date`. */
export async function findScheduleRow(owner, field, date, time) {
  const { rows } = await owner.get(
    `/owner/complexes/${field.complex.id}/schedule?date=${date}`,
  );
  return rows.find(row => row.start.includes(`T${time}`));
}
