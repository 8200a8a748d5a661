import { chromium, type Browser, type Locator, type Page } from 'playwright-core';
import { runningEmulators } from './emulators/addresses';
import { findChromium } from './prerequisites';

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}

/** Opens the browser preview as a new phone, on the emulators that this run has started. */
export async function openPreview(
  browser: Browser,
  options: Parameters<Browser['newPage']>[0],
): Promise<Page> {
  const page = await browser.newPage({
    timezoneId: 'Asia/Tokyo',
    reducedMotion: 'reduce',
    ...options,
  });
  page.setDefaultTimeout(45_000);
  await page.addInitScript(`globalThis.emulators = ${JSON.stringify(runningEmulators())}`);
  await page.goto(String(process.env.VIALMARK_PREVIEW));
  return page;
}

/** The control on top that has this name, or holds a line of text that says it. */
export function control(page: Page, name: string): Locator {
  const controls = page.locator('[role=button], [role=radio], [role=switch], [role=tab]');
  const holdsText = controls.filter({ has: page.getByText(name, { exact: true }) });
  return holdsText
    .or(page.getByLabel(name, { exact: true }))
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true })
    .last();
}
