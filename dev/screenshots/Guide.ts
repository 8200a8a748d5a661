import type { TFunction } from 'i18next';
import path from 'node:path';
import type { Locator, Page } from 'playwright-core';
import type { Named } from '../../src/domain/product';
import { PASSWORD } from '../logins';
import { ROOT } from '../prerequisites';
import { control } from '../preview';

const SIZES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

/** After a resize, a browser also scrolls views that only clip, such as a sheet's. A phone does not. */
function unscrollClippedViews(): void {
  for (const view of document.querySelectorAll('div')) {
    if (getComputedStyle(view).overflowY === 'hidden') view.scrollTop = 0;
  }
}

/** Walks through the app as a user does, and takes pictures on the way. */
export class Guide {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {}

  async tap(...names: string[]): Promise<void> {
    for (const name of names) await control(this.page, name).click();
  }

  async type(label: string, text: string): Promise<void> {
    await control(this.page, label).fill(text);
  }

  async back(times = 1): Promise<void> {
    const back = this.page.getByLabel(/back$/).filter({ visible: true });
    for (let left = times; left > 0; left -= 1) await back.last().click();
  }

  async see(text: string): Promise<void> {
    await this.find(text).waitFor();
  }

  private find(text: string): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  nameOf({ name, nameJa }: Named): string {
    return this.t('pattern.language') === 'ja' ? nameJa : name;
  }

  async signIn({ email }: { email: string }, password = PASSWORD): Promise<void> {
    await this.type(this.t('account.email'), email);
    await this.type(this.t('account.password'), password);
    await this.tap(this.t('account.signIn'));
  }

  /** Taps controls of the stand-ins, whose handle is kept out of the pictures. */
  async backstage(...names: string[]): Promise<void> {
    const handle = this.page.getByLabel('Stand-ins');
    await handle.dispatchEvent('click');
    await this.tap(...names);
    await handle.dispatchEvent('click');
  }

  /** Waits for a text, then captures the screen around it at both sizes, dark and light. */
  async capture(name: string, text: string): Promise<void> {
    await this.see(text);
    await this.page.mouse.move(0, 0);
    for (const size of SIZES) {
      await this.page.setViewportSize(size);
      await this.find(text).scrollIntoViewIfNeeded();
      for (const colorScheme of ['light', 'dark'] as const) {
        await this.page.emulateMedia({ colorScheme });
        await this.page.waitForTimeout(350);
        await this.page.evaluate(unscrollClippedViews);
        await this.page.screenshot({
          path: path.join(
            ROOT,
            'screenshots',
            this.t('pattern.language'),
            `${name}.${colorScheme}.${size.width}.png`,
          ),
          style: '[aria-label="Stand-ins"] { display: none !important }',
        });
      }
    }
  }
}
