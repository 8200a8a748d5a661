import { cdcCatalog } from './cdcCatalog';
import { findingsFor, readDoses } from './cdcDoses';
import { readSupportingData } from './supportingData';

interface Report {
  /** A line a dose: its case, its index, and `valid` or `flagged`. */
  verdicts: string[];
  totals: string[];
  disagreements: string[];
}

/** Runs the app's own engine on CDC's rules and test doses, and compares the verdicts. */
export function conformanceReport(xmlFolder: string, dosesFile: string): Report {
  const data = readSupportingData(xmlFolder);
  const catalog = cdcCatalog(data);
  const doses = readDoses(dosesFile, data.schedule, catalog.products);
  const results = doses.map((dose) => {
    const kinds = findingsFor(dose, doses, catalog).map(({ kind }) => kind);
    return { ...dose, kinds, isFlagged: kinds.length > 0 };
  });

  const good = results.filter(({ isValid }) => isValid);
  const bad = results.filter(({ isValid }) => !isValid);
  const missed = bad.filter(({ isFlagged }) => !isFlagged);
  const alarms = good.filter(({ isFlagged }) => isFlagged);
  const percent = ((100 * alarms.length) / Math.max(good.length, 1)).toFixed(2);
  return {
    verdicts: results.map(
      (one) => `${one.caseId} ${one.index} ${one.isFlagged ? 'flagged' : 'valid'}`,
    ),
    totals: [
      `Bad doses missed: ${missed.length} of ${bad.length}`,
      `Good doses flagged: ${alarms.length} of ${good.length} (${percent}%)`,
    ],
    disagreements: [
      ...missed.map(({ caseId, index }) => `Missed: dose ${index} of case ${caseId}`),
      ...alarms.map(
        ({ caseId, index, kinds }) =>
          `False alarm: dose ${index} of case ${caseId} (${kinds.join(', ')})`,
      ),
    ],
  };
}
