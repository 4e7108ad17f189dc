import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { screens } from '@/app/screens';
import { Workspace } from '@/app/Workspace';
import { Account, daysAgo } from '../../e2e/support/api';
import { Shop } from '../../e2e/support/shop';
import { newPhone, see, signIn } from './support/app';
import { Network, SERVER } from './support/network';

/** The owner's phone on one screen. `asked` gives its requests to a path. */
async function showing(owner, name, params?) {
  const [urls, { transport }] = [[], new Network()];
  await newPhone({ transport: (request) => (urls.push(request.url), transport(request)) });
  await signIn(owner);
  const [home] = screen.UNSAFE_root.findAll(({ type, props }) => type === screens[props.route?.name]);
  await act(async () => home.props.navigation.push(name, params));
  return {
    asked: (path) => urls.filter((url) => url.includes(path)),
    sync: () => act(() => screen.UNSAFE_getByType(Workspace).props.syncer.sync()),
  };
}

test('older days on show are brought up to date, and not fetched again', async () => {
  const owner = await Account.owner(SERVER);
  const shop = new Shop(owner);
  const [milk, meera] = [await shop.product('Milk'), await shop.customer('Meera')];
  await shop.order(meera, milk, '2', daysAgo(200));
  const { asked, sync } = await showing(owner, 'CustomerDetail', { customerId: meera.id });
  await see('₹120.00');
  const before = asked('/orders?').length;
  await shop.order(meera, milk, '3', daysAgo(201));
  await sync();
  await see('₹180.00');
  expect([
    ...new Set(
      asked('/orders?')
        .slice(before)
        .map((url) => url.includes('since=')),
    ),
  ]).toEqual([true]);
});

test('an older entry that was deleted is not asked for again at each sync', async () => {
  const owner = await Account.owner(SERVER);
  await owner.rateCard();
  const basis = await owner.entry(await owner.supplier('Ram'), { date: daysAgo(200) });
  await owner.call('DELETE', `/collections/${basis.id}`);
  const { asked, sync } = await showing(owner, 'EntryDetail', { entryId: basis.id, basis });
  await see('No longer here');
  const before = asked(`/collections/${basis.id}`).length;
  await sync();
  expect(asked(`/collections/${basis.id}`)).toHaveLength(before);
});
