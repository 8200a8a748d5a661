import { isNode, LineCounter, parseDocument, type Document } from 'yaml';
import { ValidationError } from 'yup';
import type { Rule, RuleSet } from '../../../../src/domain/rules/ruleSet';
import { fileError, readText, refuseFile } from './inputFile';
import { rulesSchema, type RulesFile } from './rulesSchema';

type SeriesEntry = NonNullable<RulesFile['series']>[number];
type Edition = Pick<RuleSet, 'version' | 'effectiveFrom'>;

/** Reads one version of the rules from YAML, or from JSON of the same shape. */
export function readRulesFile(path: string): RuleSet {
  const { series = [], rules = [], ...options } = parse(path);
  if (series.length + rules.length === 0) throw fileError(path, ['has neither series nor rules']);
  const edition = { version: options.version, effectiveFrom: options.effectiveFrom };
  return {
    ...options,
    series: series.map(({ antigens, source, extraDose, doses, ...choice }) => choice),
    rules: [
      ...series.flatMap((entry) => rulesOfSeries(entry, edition)),
      ...rules.map((rule) => ({ id: `${rule.antigen}/${rule.doseNumber}`, ...edition, ...rule })),
    ],
  };
}

/** A series is written once, and becomes a rule for each of its antigens and doses. */
function rulesOfSeries(entry: SeriesEntry, edition: Edition): Rule[] {
  const { id, antigens, source, extraDose = 'warn', doses } = entry;
  const maxDoses = Math.max(...doses.map(({ doseNumber }) => doseNumber));
  return antigens.flatMap((antigen) =>
    doses.map((dose) => ({
      id: `${id}/${antigen}/${dose.doseNumber}`,
      ...edition,
      antigen,
      series: id,
      source,
      minAgeDays: 0,
      maxDoses,
      severity: extraDose,
      ...dose,
    })),
  );
}

function parse(path: string): RulesFile {
  const lineCounter = new LineCounter();
  const at = (offset: number): string => `line ${lineCounter.linePos(offset).line || 1}`;
  // With the failsafe schema every value stays text, so the version 2026.10 keeps its zero.
  const document = parseDocument(readText(path), {
    schema: 'failsafe',
    customTags: ['null'],
    lineCounter,
    prettyErrors: false,
  });
  const problems = document.errors.map(({ pos, message }) => `${at(pos[0])}: ${message}`);
  refuseFile(path, problems);

  try {
    return rulesSchema.validateSync(document.toJS(), { abortEarly: false });
  } catch (error) {
    // The YAML library reports an alias that has no anchor, or too many aliases, this way.
    if (error instanceof ReferenceError) throw fileError(path, [error.message]);
    if (!(error instanceof ValidationError)) throw error;
    const faults = error.inner.map(({ path: field = '', type, message }) => {
      const fault = type === 'nullable' ? 'is empty' : message;
      return `${at(offsetOf(field, document))}: ${field || 'the file'} ${fault}`;
    });
    throw fileError(path, faults);
  }
}

/** Where a field such as `series[2].limits[0]` stands, or else the nearest thing that holds it. */
function offsetOf(field: string, document: Document): number {
  const keys: string[] = field.match(/[^.[\]]+/g) ?? [];
  for (; keys.length > 0; keys.pop()) {
    const node = document.getIn(keys, true);
    if (isNode(node) && node.range) return node.range[0];
  }
  return 0;
}
