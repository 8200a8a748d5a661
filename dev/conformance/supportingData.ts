import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { fileError, readText } from '../../functions/src/ops/catalog/inputFile';

/** An XML element. Each kind of child comes as a list, and one with no children as its text. */
export interface Element {
  [name: string]: (Element | string)[] | undefined;
}

export interface SupportingData {
  schedule: Element;
  /** The series of every antigen, less those for people at special risk. */
  series: Element[];
}

const parser = new XMLParser({ parseTagValue: false, isArray: () => true });

export function readSupportingData(folder: string): SupportingData {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw fileError(folder, ['there is no such folder.']);
  }
  const files = readdirSync(folder)
    .filter((name) => /\.xml$/i.test(name))
    .map((name) => readXml(join(folder, name)));
  const [schedule] = files.flatMap((file) => all(file, 'scheduleSupportingData'));
  const series = files
    .flatMap((file) => all(file, 'antigenSupportingData', 'series'))
    .filter((one) => text(one, 'seriesType') !== 'Risk');
  if (!schedule || series.length === 0) {
    throw fileError(folder, ["the folder lacks CDC's schedule and antigen XML files."]);
  }
  return { schedule, series };
}

/** The elements at the end of a path of names. CDC writes an absent one as an empty tag. */
export function all(element: Element, ...path: string[]): Element[] {
  const [name, ...rest] = path;
  if (!name) return [element];
  return (element[name] ?? []).flatMap((child) =>
    typeof child === 'string' ? [] : all(child, ...rest),
  );
}

export function texts(element: Element | undefined, name: string): string[] {
  return (element?.[name] ?? []).filter((child) => typeof child === 'string').filter(Boolean);
}

export function text(element: Element | undefined, name: string): string {
  return texts(element, name)[0] ?? '';
}

function readXml(path: string): Element {
  const xml = readText(path);
  const verdict = XMLValidator.validate(xml);
  if (verdict !== true) throw fileError(path, [`line ${verdict.err.line}: ${verdict.err.msg}`]);
  return parser.parse(xml) as Element;
}
