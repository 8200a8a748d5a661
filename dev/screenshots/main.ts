import { createWording } from '../../src/ui/text/wording';
import { startEhr } from '../ehr/startEhr';
import { startEmulators } from '../emulators/startEmulators';
import { launchChromium, openPreview } from '../preview';
import { onExit, runCommand } from '../processes';
import { startPreview } from '../startExpo';
import { firstDay, settings, signedOut } from './accountTours';
import { consent, notices, records, vaccination, visitChanges, withdrawal } from './clinicTours';
import { Guide } from './Guide';
import { offline } from './offlineTour';
import { faultyCamera, noWayIn, refusingServer } from './troubleTours';

// In this order, because they share one seeded clinic.
const TOURS = [
  signedOut,
  firstDay,
  vaccination,
  records,
  notices,
  consent,
  visitChanges,
  offline,
  settings,
  withdrawal,
  noWayIn,
  faultyCamera,
  refusingServer,
];

/** A time zone in which it is mid-morning now, so that the pictures show a clinic's hours. */
function morningTimeZone(): string {
  const hoursAhead = ((9 - new Date().getUTCHours() + 36) % 24) - 12;
  return `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;
}

runCommand(async () => {
  const language = process.argv.includes('--ja') ? 'ja' : 'en';
  await Promise.all([startEmulators({ name: 'screenshots' }), startPreview('screenshots')]);
  const ehr = await startEhr();
  ehr.setDown(true);
  await (await import('../seed/catalog')).publishShippedCatalog();
  await (await import('../seed/seed')).seed(ehr.endpoint, morningTimeZone());

  const browser = await launchChromium();
  onExit(() => browser.close());
  async function openGuide(): Promise<Guide> {
    const page = await openPreview(browser, {
      locale: language,
      viewport: { width: 390, height: 844 },
    });
    page.on('pageerror', console.error);
    return new Guide(page, createWording(language).t);
  }

  for (const tour of TOURS) {
    console.log(`Capturing ${tour.name}`);
    await tour(await openGuide(), openGuide);
    for (const context of browser.contexts()) await context.close();
  }
  console.log(`The pictures are in screenshots/${language}.`);
  return 0;
});
