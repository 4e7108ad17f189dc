import { today, type Account } from './api';
import type { Phone } from './phone';

type Id = { id: string };

/** Sets a scene on the selling side, through the API. */
export class Shop {
  constructor(readonly owner: Account) {}

  /** At ₹60, unless `price` is null. */
  async product(name: string, { unit = 'litre', threshold = '0', stock = '', price = '60' as string | null } = {}) {
    const product = await this.owner.create('/products', { name, unit, lowStockThreshold: threshold });
    if (price) await this.owner.create('/prices', { productId: product.id, price, effectiveFrom: '2020-01-01' });
    if (stock) await this.adjust(product, stock);
    return product;
  }

  adjust(product: Id, change: string) {
    return this.owner.create('/stock/adjust', { productId: product.id, change, reason: 'Counted' });
  }

  customer(name: string, details: object = {}) {
    return this.owner.create('/customers', { name, address: '4 Station Road', ...details });
  }

  order(customer: Id, product: Id, qty: string, date = today()) {
    return this.owner.create('/orders', { customerId: customer.id, date, lines: [{ productId: product.id, qty }] });
  }

  assign(order: Id, member: Account) {
    return this.owner.create(`/orders/${order.id}/assign`, { memberId: member.memberId });
  }

  sell(order: Id, payMethod: string, handedOver = false) {
    return this.owner.call('POST', `/orders/${order.id}/sale`, { payMethod, handedOver });
  }

  async statusOf(order: Id) {
    return (await this.owner.call('GET', `/orders/${order.id}`)).status;
  }

  async stockOf(product: Id) {
    return (await this.owner.call('GET', `/products/${product.id}`)).onHand;
  }
}

/** Opens a picker, and takes the option that has this text. */
export async function pick(phone: Phone, button: string, option: string) {
  await phone.press(button);
  await phone.page.getByRole('dialog').getByRole('button').filter({ hasText: option }).click();
}

/** Stands in for the browser's notifications, and gives the titles of those shown, across restarts too. */
export async function watchNotifications({ page }: Phone) {
  const titles: string[] = [];
  await page.exposeFunction('notified', (title: string) => titles.push(title));
  await page.addInitScript(`window.Notification = class {
    static permission = 'granted';
    static requestPermission = async () => 'granted';
    constructor(title) { window.notified(title); }
  }`);
  return titles;
}
