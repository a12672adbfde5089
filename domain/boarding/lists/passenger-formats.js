// A passenger list as a message, a spreadsheet and a page to print.
import escape from 'lodash/escape.js';
import { writeCsv } from '../../csv.js';
import { youngGuests } from './passengers.js';

/** A party's other names and its young guests, in a few words. */
export const partyDetails = (party) =>
  [
    ...party.otherNames,
    party.name && party.unnamed > 0 && `${party.unnamed} not named`,
    ...youngGuests(party),
  ].filter(Boolean);

function partyLine(party) {
  const details = partyDetails(party).join(', ');
  return `- ${party.label} (${party.guests}): ${party.status}${details && `. ${details}`}`;
}

const listText = ({ facts, problems, groups }) =>
  [
    [
      'Passenger list',
      ...facts.map(([label, value]) => `${label}: ${value}`),
      ...problems.map(({ detail }) => `Warning: ${detail}`),
    ],
    ...groups.map(({ title, summary, parties }) => [
      `${title}: ${summary}`,
      ...parties.map(partyLine),
    ]),
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');

export const passengerText = (lists) => lists.map(listText).join('\n\n\n');

const COLUMNS = ['Name', 'Guests', 'Adults', 'Children', 'Infants', 'Not named', 'Status'];

/** A row for each name. The party's figures stand beside its first. */
const partyRows = ({ label, otherNames, guests, adults, children, infants, unnamed, status }) => [
  [label, guests, adults, children, infants, unnamed, status],
  ...otherNames.map((name) => [name, '', '', '', '', '', `With ${label}`]),
];

export function passengerCsv(lists) {
  const rows = lists.flatMap(({ facts, problems, groups }) => [
    ...facts,
    ...problems.map(({ detail }) => ['Warning', detail]),
    ...groups.flatMap(({ title, summary, parties }) => [
      [],
      [title, summary],
      COLUMNS,
      ...parties.flatMap(partyRows),
    ]),
    [],
  ]);
  return writeCsv(rows);
}

const cells = (tag, values) =>
  values.map((value) => `<${tag}><bdi>${escape(value)}</bdi></${tag}>`).join('');

const partyHtml = (party) =>
  `<tbody>${partyRows(party)
    .map((row) => `<tr><td><div class="tick"></div></td>${cells('td', row)}</tr>`)
    .join('')}</tbody>`;

// A table's head is printed again on every page, so it names the boat and the trip.
const groupHtml = (list, { title, summary, parties }) => `
  <h2>${escape(`${title}: ${summary}`)}</h2>
  <table class="guests">
    <thead>
      <tr><td colspan="${COLUMNS.length + 1}">${escape(`${list.boatName} · ${list.trip}`)}</td></tr>
      <tr>${cells('th', ['', ...COLUMNS])}</tr>
    </thead>
    ${parties.map(partyHtml).join('')}
  </table>`;

const listHtml = (list) => `
  <section>
    <h1>Passenger list</h1>
    <table class="facts">
      ${list.facts.map(([label, value]) => `<tr>${cells('th', [label]) + cells('td', [value])}</tr>`).join('')}
    </table>
    ${list.problems.map(({ detail }) => `<p class="warning">${escape(detail)}</p>`).join('')}
    ${list.groups.map((group) => groupHtml(list, group)).join('')}
  </section>`;

const STYLE = `
  @page { margin: 13mm; }
  body { margin: 0; font: 10pt/1.3 system-ui, sans-serif; font-variant-ligatures: none; }
  section + section { page-break-before: always; }
  h1 { margin: 0 0 6pt; font-size: 18pt; }
  h2 { margin: 14pt 0 0; font-size: 11pt; page-break-after: avoid; }
  table { border-collapse: collapse; }
  tr { page-break-inside: avoid; }
  th, td { padding: 2.5pt 8pt 2.5pt 0; text-align: left; vertical-align: top; }
  th { white-space: nowrap; }
  .warning { padding: 4pt 6pt; border: 1.5pt solid; font-weight: bold; }
  .guests { width: 100%; }
  .guests thead { font-size: 8pt; }
  .guests tbody { border-top: 0.5pt solid #888; }
  .guests tbody td:nth-child(2) { width: 36%; overflow-wrap: anywhere; }
  .guests tbody td:last-child { width: 24%; overflow-wrap: anywhere; }
  .tick { width: 10pt; height: 10pt; border: 1pt solid; }`;

export const passengerHtml = (lists, title) => `<!doctype html>
<html lang="en">
  <head><meta charset="utf-8"><title>${escape(title)}</title><style>${STYLE}</style></head>
  <body>${lists.map(listHtml).join('')}</body>
</html>`;
