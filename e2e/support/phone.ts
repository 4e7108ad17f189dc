import type { Page } from '@playwright/test';
import { PASSWORD } from './api';

/** The app in one browser, as a user finds things in it: by role and name, and only what is on the screen. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly address: string,
  ) {}

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).and(this.inSight);
  }

  part(testId: string) {
    return this.page.getByTestId(testId).and(this.inSight);
  }

  /** Screens that are out of sight stay in the page, marked as hidden. */
  private get inSight() {
    return this.page.locator(':visible:not([aria-hidden="true"] *)');
  }

  async open() {
    await this.page.goto(`${this.address}/app/`);
  }

  async signIn({ login }: { login: string }, password = PASSWORD) {
    if (!this.page.url().startsWith(this.address)) await this.open();
    await this.fill({ 'Phone or e-mail': login, Password: password });
    const firstPage = this.page.waitForResponse(/\/sync\/pull/);
    await this.press('Sign in');
    await (await firstPage).finished();
  }

  async fill(fields: Record<string, string>) {
    for (const [name, value] of Object.entries(fields)) await this.field(name).fill(value);
  }

  /** Every press is a double tap, so each button of every test shows that its second tap does nothing. */
  async press(name: string | RegExp) {
    await this.button(name).dblclick({ delay: 15 });
  }

  async choose(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** A bottom tab, or a tab within a page. */
  async tab(name: string) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** A tab's first screen. The second press has no place, so it need not wait for the double-tap shield to lift. */
  async home(name: string) {
    await this.tab(name);
    await this.page.getByRole('tab', { name, exact: true }).dispatchEvent('click');
  }

  async more(row: string) {
    await this.home('More');
    await this.press(row);
  }

  /** Airplane mode. */
  async setOffline(offline: boolean) {
    await this.page.context().setOffline(offline);
  }

  /** The signal comes back, which makes the app sync at once. */
  async reconnect() {
    await this.setOffline(true);
    await this.setOffline(false);
  }

  /** Cuts off the API but not the app's own files, so that a reload is a restart with no signal. Gives the way back. */
  async blockApi() {
    const isApi = (url: URL) => !url.pathname.startsWith('/app');
    await this.page.context().route(isApi, (route) => route.abort());
    return async () => {
      await this.page.context().unroute(isApi);
      await this.reconnect();
    };
  }
}
