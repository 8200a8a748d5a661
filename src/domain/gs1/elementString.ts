import type { Element } from './element';
import { formatOf, predefinedLength } from './formats';

export const SEPARATOR = '\u001d';

const AI_LENGTHS = [2, 3, 4];

/** Splits the form that a symbol holds, such as `0114987123140437` `17280315` `10Y402`. */
export function splitScanned(text: string): Element[] {
  return text.split(SEPARATOR).flatMap((run) => splitRun(run.trim()));
}

/** Splits the form printed under a symbol, such as `(01)14987123140437 (10)Y402`. */
export function splitBracketed(text: string): Element[] {
  return text
    .split(SEPARATOR)
    .map((line) => line.replace(/\s/g, ''))
    .flatMap((line) => line.split(/(?=\(\d{2,4}\))/))
    .filter((field) => field !== '')
    .map((field) => {
      const [, ai = '', value = field] = /^\((\d{2,4})\)(.*)$/.exec(field) ?? [];
      return { ai, value };
    });
}

function splitRun(run: string): Element[] {
  if (run === '') return [];

  const ai = AI_LENGTHS.map((length) => run.slice(0, length)).find(formatOf);
  if (ai === undefined) {
    const endsInsideIdentifier = /^\d{1,3}$/.test(run);
    return [endsInsideIdentifier ? { ai: run, value: '' } : { ai: '', value: run }];
  }

  const rest = run.slice(ai.length).trim();
  const length = predefinedLength(ai);
  // A space inside an open-ended value stays, to be refused: it may stand for a separator.
  if (length === null) return [{ ai, value: rest }];

  const [spaced = ''] = new RegExp(`^(?:\\S\\s*){0,${length}}`).exec(rest) ?? [];
  return [{ ai, value: spaced.replace(/\s/g, '') }, ...splitRun(rest.slice(spaced.length))];
}
