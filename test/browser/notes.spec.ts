import { expectAccessible } from './support/accessibility';
import { button, part, setAirplaneMode, text } from './support/app';
import {
  addSymbols,
  createList,
  goBack,
  noteField,
  openList,
  openNote,
  submitSymbols,
} from './support/lists';
import { expect, test } from './support/test';

test('offline, a list shows cached prices and a note saves as it is typed', async ({
  page,
}) => {
  await page.goto('/');
  await createList(page, 'Machines');
  await addSymbols(page, 'CAT PEP');
  const row = part(page, 'quote-CAT');
  const noteMark = row.getByRole('img', { name: 'Has a note' });
  await expect(part(row, 'price')).toHaveText(/\d/);

  await setAirplaneMode(page, true);
  await expect(text(page, /Cached prices as of/)).toBeVisible();
  await openNote(page, 'CAT');
  await noteField(page).pressSequentially(' Buy at 0.618');
  await expect(text(page, '13 / 5,000')).toBeVisible();
  await expect(text(page, /^Updated \d\d:\d\d/)).toBeVisible();
  await expectAccessible(page);

  // The app is killed with the editor open.
  await page.reload();
  await openList(page, 'Machines');
  await expect(row).toContainText('as of');
  await expect(noteMark).toBeVisible();

  await button(page, 'Details of CAT').tap();
  await button(page, 'Remove CAT').tap();
  await submitSymbols(page, 'CAT');
  const report = part(page, 'symbol-report');
  await expect(report).toHaveText(/^1 uncheckedCATCould not check/);
  await setAirplaneMode(page, false);
  await button(page, 'Check again').tap();
  await expect(report).toHaveText('1 addedCAT');
  await goBack(page);

  await openNote(page, 'CAT');
  await expect(noteField(page)).toHaveValue(' Buy at 0.618');
  await noteField(page).fill('x'.repeat(5001));
  await expect(text(page, 'The note is full: 5,000 / 5,000')).toBeVisible();
  await button(page, 'Delete note').tap();
  await button(page, 'Delete').tap();
  await expect(row).toBeVisible();
  await expect(noteMark).toBeHidden();
});
