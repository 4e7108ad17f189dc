import type { Account } from '../support/api';
import { expectEntries, village } from '../support/counter';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { answer, recordAll, startShift } from '../support/sync';

const side = (phone: Phone, name: 'mine' | 'theirs') => phone.page.getByTestId(name);

async function editLitres(phone: Phone, litres: string) {
  await phone.text('लक्ष्मी त्रिपाठी').click();
  await phone.press('Edit');
  await phone.fill({ Litres: litres });
  await phone.press('Save');
  await expect(phone.button('Edit')).toBeVisible();
  await phone.press('Back');
}

async function review(phone: Phone) {
  await phone.setOffline(false);
  await phone.press('Review');
}

/** An operator with no signal, and an entry of 10 L that her phone holds. */
async function cutOff(phone: Phone, owner: Account) {
  const suppliers = await village(owner);
  const entry = await owner.entry(suppliers.lakshmi);
  await startShift(phone, await owner.staff('operator', 'Meena'));
  await phone.setOffline(true);
  return { ...suppliers, entry };
}

test('two phones fill the same slots: one conflict ends in “Use mine” and one in “Keep theirs”', async ({
  phone,
  newPhone,
  owner,
}) => {
  await village(owner);
  const [meena, suresh] = [await owner.staff('operator', 'Meena'), await owner.staff('operator', 'Suresh')];
  const his = await newPhone();
  await Promise.all([startShift(phone, meena), startShift(his, suresh)]);
  await phone.setOffline(true);
  await recordAll(phone, [1, '12'], [2, '7']);
  await recordAll(his, [1, '11'], [2, '8']);
  await expectEntries(owner, [{ litres: '8.00' }, { litres: '11.00' }]);

  await phone.setOffline(false);
  await expect(phone.text('2 changes need attention')).toBeVisible();
  await expect(phone.text('19 L').first()).toBeVisible();
  await phone.press('Review');
  await expect(phone.button('Review')).toHaveCount(0);
  await expect(side(phone, 'mine').first()).toContainText(/12 L.*₹504\.00/);
  await expect(side(phone, 'theirs').first()).toContainText(/Suresh.*11 L.*₹462\.00/);
  await phone.button('Use mine').first().click();

  await expect(side(phone, 'mine')).toHaveText([/7 L/]);
  await phone.press('Keep theirs');
  await answer(phone, 'Discard');
  await expect(phone.text('All sent')).toBeVisible();
  await expectEntries(owner, [
    { litres: '8.00', rev: 1 },
    { litres: '12.00', amount: '504.00', rev: 2, enteredBy: suresh.memberId, changedBy: meena.memberId },
  ]);
  await his.page.reload();
  await his.tab('Collection');
  await expect(his.text('20 L').first()).toBeVisible();
});

test('“Mine” is an entry as it was last corrected, and replaces theirs once', async ({ phone, owner }) => {
  const { lakshmi } = await village(owner);
  await startShift(phone, await owner.staff('operator', 'Meena'));
  await phone.setOffline(true);
  await recordAll(phone, [3, '50']);
  await editLitres(phone, '5');
  await owner.entry(lakshmi);

  await review(phone);
  await expect(phone.text('Waits for a change that needs attention')).toBeVisible();
  await expect(side(phone, 'mine')).toContainText('Yours5 L');
  await phone.press('Use mine');
  await expect(phone.text('All sent')).toBeVisible();
  await expectEntries(owner, [{ litres: '5.00', rev: 2 }]);
});

test('an edit of an entry that somebody else has changed is a conflict', async ({ phone, owner }) => {
  const { entry } = await cutOff(phone, owner);
  await editLitres(phone, '12');
  await owner.call('PATCH', `/collections/${entry.id}`, { litres: '11', fatPct: '5.5' });

  await review(phone);
  await expect(side(phone, 'theirs')).toContainText(/Asha.*11 L.*fat 5\.5/);
  await expect(side(phone, 'mine')).toContainText(/12 L.*fat 4\.5/);
  await phone.press('Use mine');
  await expectEntries(owner, [{ litres: '12.00', fatPct: '4.5', amount: '504.00', rev: 3 }]);
});

test('so is a delete', async ({ phone, owner }) => {
  const { entry } = await cutOff(phone, owner);
  await phone.text('लक्ष्मी त्रिपाठी').click();
  await phone.press('Delete entry');
  await answer(phone, 'Delete');
  await owner.call('PATCH', `/collections/${entry.id}`, { litres: '11' });

  await review(phone);
  await expect(side(phone, 'mine')).toContainText('Deleted');
  await expect(side(phone, 'theirs')).toContainText('11 L');
  await phone.press('Use mine');
  await expectEntries(owner, []);
});

test('an entry moved into a slot that was taken meanwhile is not counted twice', async ({ phone, owner }) => {
  const { lakshmi } = await cutOff(phone, owner);
  await phone.text('लक्ष्मी त्रिपाठी').click();
  await phone.press('Edit');
  await phone.choose('Evening');
  await phone.press('Save');
  await phone.press('Move');
  await expect(phone.button('Edit')).toBeVisible();
  await owner.entry(lakshmi, { shift: 'evening', litres: '9' });

  await review(phone);
  await expect(phone.text('also deletes the entry that you moved')).toBeVisible();
  await phone.press('Use mine');
  await expectEntries(owner, [{ litres: '10.00', shift: 'evening' }]);
});

test('two changes to one supplier show side by side', async ({ phone, owner }) => {
  const { lakshmi } = await cutOff(phone, owner);
  await phone.tab('Suppliers');
  await phone.text('लक्ष्मी त्रिपाठी').click();
  await phone.fill({ Village: 'Karamsad' });
  await phone.press('Save');
  await expect(phone.button('Add supplier')).toBeVisible();
  await owner.call('PATCH', `/suppliers/${lakshmi.id}`, { village: 'Bakrol' });

  await review(phone);
  await expect(side(phone, 'mine')).toContainText('Karamsad');
  await expect(side(phone, 'theirs')).toContainText('Bakrol');
  await phone.press('Use mine');
  await expect.poll(() => owner.call('GET', `/suppliers/${lakshmi.id}`)).toMatchObject({ village: 'Karamsad', rev: 3 });
});

test('an edit of an entry that was deleted keeps its values, and “Use mine” records them', async ({ phone, owner }) => {
  const { entry } = await cutOff(phone, owner);
  await editLitres(phone, '12');
  await owner.call('DELETE', `/collections/${entry.id}`);

  await review(phone);
  await expect(side(phone, 'mine')).toContainText('12 L');
  await expect(side(phone, 'theirs')).toContainText('Deleted');
  await phone.press('Use mine');
  await expect(phone.text('All sent')).toBeVisible();
  await expectEntries(owner, [{ litres: '12.00' }]);
});

test('a refused change can be sent again once its cause is gone', async ({ phone, owner }) => {
  const { lakshmi } = await cutOff(phone, owner);
  await phone.tab('Suppliers');
  await phone.text('लक्ष्मी त्रिपाठी').click();
  await phone.fill({ Number: '9' });
  await phone.press('Save');
  await expect(phone.button('Add supplier')).toBeVisible();
  const holder = await owner.supplier('Hari Das', { number: 9 });

  await review(phone);
  await expect(phone.text('Number 9 belongs to Hari Das.')).toBeVisible();
  await owner.call('DELETE', `/suppliers/${holder.id}`);
  await phone.press('Send again');
  await expect.poll(() => owner.call('GET', `/suppliers/${lakshmi.id}`)).toMatchObject({ number: 9 });
});

test('conflicts can be settled as a second can, or all together', async ({ phone, owner }) => {
  const { ram, otherRam, lakshmi } = await village(owner);
  await startShift(phone, await owner.staff('operator', 'Meena'));
  await phone.setOffline(true);
  await recordAll(phone, [1, '5'], [2, '6'], [3, '7']);
  for (const supplier of [ram, otherRam, lakshmi]) await owner.entry(supplier);

  await review(phone);
  await phone.button('Add as a second can').first().click();
  await expect(side(phone, 'mine')).toHaveCount(2);
  await phone.press('Use all of mine');
  await answer(phone, 'Replace');
  await expectEntries(owner, [{ litres: '6.00' }, { litres: '7.00' }, { litres: '15.00', amount: '630.00' }]);
});
