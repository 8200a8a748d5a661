import escapeHtml from 'escape-html';
import { SYSTEMS } from '../../functions/src/ehr/terminology';
import type { Entry } from './fhirStore';
import { PAGE_STYLE } from './pageStyle';

interface View {
  endpoint: string;
  down: boolean;
  entries: Entry[];
}

const HEADINGS = ['Patient', 'Vaccine', 'Given', 'Lot', 'By', 'Status', 'FHIR'];
const EMPTY =
  '<p class="card empty">Nothing yet. Open a record in the app and tap Send to EHR.</p>';

export function renderPage({ endpoint, down, entries }: View): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Stand-in EHR</title>
<style>${PAGE_STYLE}</style>
<main>
  <h1>Stand-in EHR</h1>
  <p>A FHIR R4 server for development. It forgets everything when it stops.</p>
  <form class="card" method="post" action="${down ? '/up' : '/down'}">
    ${down ? badge('bad', 'Down') : badge('good', 'Running')}
    <code>${escapeHtml(endpoint)}</code>
    <button>${down ? 'Bring it back' : 'Take it down'}</button>
  </form>
  <header><h2>Immunizations (${entries.length})</h2><a href="/">Refresh</a></header>
  ${entries.length > 0 ? table(entries) : EMPTY}
</main>
</html>`;
}

function table(entries: Entry[]): string {
  return `<div class="card"><table>
    <thead><tr>${HEADINGS.map((heading) => `<th>${heading}</th>`).join('')}</tr></thead>
    <tbody>${entries.map(row).join('')}</tbody>
  </table></div>`;
}

function row({ immunization, patient }: Entry): string {
  const { id, status, vaccineCode, performer, protocolApplied } = immunization;
  const name = patient.name?.[0];
  const gtin = vaccineCode.coding?.find(({ system }) => system === SYSTEMS.gtin)?.code;
  const fullName = name ? [name.family, ...(name.given ?? [])].join(' ') : 'No name sent';
  const cells = [
    twoLines(fullName, patient.birthDate),
    twoLines(vaccineCode.text, gtin),
    twoLines(
      immunization.occurrenceDateTime,
      `Dose ${protocolApplied?.[0]?.doseNumberPositiveInt}`,
    ),
    twoLines(immunization.lotNumber, `Expires ${immunization.expirationDate}`),
    twoLines(performer?.[0]?.actor.display, performer?.[1]?.actor.display),
    badge(status === 'completed' ? 'good' : 'bad', status),
    `<a href="/fhir/Immunization/${escapeHtml(id)}/_history">Versions</a>`,
  ];
  return `<tr>${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr>`;
}

function twoLines(first = '', second = ''): string {
  return `<strong>${escapeHtml(first)}</strong><small>${escapeHtml(second)}</small>`;
}

function badge(tone: 'good' | 'bad', text: string): string {
  return `<span class="badge ${tone}">${escapeHtml(text)}</span>`;
}
