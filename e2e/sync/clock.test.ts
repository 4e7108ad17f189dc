import { addDays, dayOf, shiftAt } from '@dairy/domain';
import { describe, expect, test } from 'vitest';
import { openScene, saved } from './support/scene';
import { DAY, HOUR } from './support/server';

describe('a clock that jumps with no signal', () => {
  test.each([
    ['back by years', -3000 * DAY],
    ['back by an hour', -HOUR],
    ['on by over two days', 2 * DAY + HOUR],
  ])('%s: nothing is saved, after a restart too, until the user gives the date', async (_, skew) => {
    const { dairy, phone, entry } = await openScene();
    const lastDay = dairy.today;
    phone.skew = skew;
    await phone.start();
    expect(await phone.local.save('addCollection', entry(0))).toMatchObject({ error: { code: 'check_date' } });
    expect(phone.session.clock.state.getState().asking).toBe(true);
    await phone.session.clock.remember();

    dairy.time += DAY;
    await phone.start();
    expect([phone.session.clock.hasJumped, phone.local.today]).toEqual([true, lastDay]);
    await phone.session.clock.setByUser({ date: dairy.today, shift: 'morning' });
    await phone.start();
    expect(shiftAt(phone.local.now())).toBe('morning');
    await saved(phone, 'addCollection', entry(0));
    await phone.sync();
    expect(await dairy.rows('collections')).toMatchObject([{ date: addDays(lastDay, 1), syncedLate: false }]);
  });

  test('is no question for an app that runs every day', async () => {
    const { dairy, phone, entry } = await openScene();
    for (let day = 0; day < 5; day++) {
      dairy.time += 2 * DAY - HOUR;
      await phone.start();
      await saved(phone, 'addCollection', entry(0));
      await phone.session.clock.remember();
    }
    expect(phone.state.writes).toHaveLength(5);
  });

  test('keeps its hour if the user says that it is right', async () => {
    const { dairy, phone } = await openScene();
    dairy.time += 3 * DAY + HOUR;
    await phone.session.clock.setByUser({ date: dairy.today, shift: shiftAt(dairy.time) });
    expect(phone.local.now()).toBe(dairy.time);
  });

  test('is put right by the server, with no question', async () => {
    const { dairy, phone } = await openScene();
    phone.skew = 400 * DAY;
    expect(phone.session.clock.askIfJumped()).toBe(true);
    await phone.sync();
    expect([phone.session.clock.state.getState().asking, dayOf(phone.local.now())]).toEqual([false, dairy.today]);
  });
});
