import { PASSWORD } from '../support/api';
import { village } from '../support/counter';
import { expect, test } from '../support/fixtures';
import { watchShares } from '../support/sync';

test.describe('on a phone that is set to Hindi', () => {
  test.use({ locale: 'hi-IN' });

  test('the app starts in Hindi, refusals included, and slips follow their own setting', async ({ owner, phone }) => {
    await owner.entry((await village(owner)).ram);
    const shared = await watchShares(phone);
    await phone.open();
    await phone.fill({ 'फोन या ई-मेल': owner.login, पासवर्ड: 'not-the-password' });
    await phone.press('साइन इन');
    await expect(phone.text('फोन, ई-मेल या पासवर्ड गलत है।')).toBeVisible();
    await expect(phone.page.locator('html')).toHaveAttribute('lang', 'hi');
    await phone.fill({ पासवर्ड: PASSWORD });
    await phone.press('साइन इन');
    await phone.tab('कलेक्शन');
    await phone.text('Ram Patil').click();
    await phone.press('पर्ची शेयर करें');
    await expect.poll(() => shared[0]).toMatch(/सुबह.*फैट.*₹420\.00/s);

    await phone.tab('और');
    await phone.press('सेटिंग');
    await phone.setOffline(true);
    const choose = (setting, name) =>
      phone.page.getByRole('radiogroup', { name: setting, exact: true }).getByRole('radio', { name }).click();
    await choose('भाषा', 'English');
    await choose('Language of slips and statements', 'हिन्दी');
    await phone.tab('Collection');
    await phone.press('Share slip');
    await expect.poll(() => shared[1]).toBe(shared[0]);

    await phone.setOffline(false);
    await phone.open();
    await phone.more('Settings');
    await expect(phone.page.getByRole('radio', { checked: true, name: /English|हिन्दी/ })).toHaveText([
      'English',
      'हिन्दी',
    ]);
  });
});

test.describe('on a phone that is set to English', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the page loads no Hindi until it is chosen, which works offline and keeps what was typed', async ({
    phone,
  }) => {
    const hindiFiles: string[] = [];
    phone.page.on('request', (request) => /\/hi-\w+\.js$/.test(request.url()) && hindiFiles.push(request.url()));
    await phone.open();
    await phone.fill({ 'Phone or e-mail': '9123456789' });
    await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
    expect(hindiFiles).toEqual([]);

    await phone.setOffline(true);
    await phone.choose('हिन्दी');
    await expect(phone.field('फोन या ई-मेल')).toHaveValue('9123456789');
    expect(hindiFiles).toHaveLength(1);
  });
});
