// Which field a column holds. A header must match as a whole, so that "Pickup time", "Agent name"
// and "Adult price" are not taken for a time, a name and a count.
import { fold } from '../search.js';
import { nameKey, readStatus } from './cells.js';
import { hasClearTime, readDate } from './dates.js';
import { IMPORT_FIELDS } from './fields.js';

const WHO = '((lead|main|primary) )?((guest|customer|client|travell?er|passenger|contact|pax)s? )?';
const TRIP =
  '((trip|tour|travel|activity|departure|start|sailing|event|service|visit|cruise|excursion|session) )?';
const ORDER = '(booking|order|reservation|confirmation|voucher|res|conf)';
const NUMBER = '(number|num|no|nr|id|code)';
const counted = (people) =>
  `(total )?((number|num|no|nr|qty|party|guests|pax) )?(of )?(${people})( (count|qty|total|no|pax|guests))?`;

const hasLetters = (cell) => /\p{L}/u.test(cell) && !cell.includes('@') && !/\d{5}/.test(cell);
const isCount = (cell) => /^\d{1,3}\b/.test(cell);
const isDate = (cell) => Boolean(readDate(cell));

// In the order in which fields pick their columns. `maybe` counts only where the cells `fit`.
const WORDS = {
  date: {
    sure: `${TRIP}date( (and )?time)?|datetime|date of (travel|trip|tour|departure|activity)|fecha|datum|data`,
    maybe:
      'day|when|departure|departs|start|starts( at)?|availability|booking date|(start|departure) time',
    fit: isDate,
  },
  time: {
    sure: `${TRIP}time|time ?slot|dep time|hora|heure|uhrzeit|zeit|ora|orario`,
    maybe: 'departure|departs|leaves|start|starts( at)?|slot|session|hour',
    fit: (cell) => /\d/.test(cell) && !isDate(cell),
  },
  activity: {
    sure: '(activity|tour|trip|product|item|excursion|experience|cruise)( (name|title|type))?|actividad|activite|aktivitat|atividade|attivita',
    maybe: '(service|event|package)( name)?',
  },
  firstName: { sure: `${WHO}(name )?(first|given|fore) ?name|name first|first|prenom|vorname` },
  lastName: {
    sure: `${WHO}(name )?(last|family|sur) ?name|name last|last|nachname|apellidos?|cognome|apelido`,
  },
  guestName: {
    sure: `${WHO}(full ?)?name|(lead|main) (guest|travell?er|passenger)|name of (guest|customer)|nombre|nom|nome`,
    maybe:
      '(guest|customer|client|cliente|travell?er|passenger|contact|name)s?|lead|(party|booking|group) name|party|booker|gast|kunde',
    fit: hasLetters,
  },
  partySize: {
    sure: `${counted('guests|pax|passengers|people|persons|travell?ers|participants|seats|ppl')}|(party|group) size|(guest|passenger|head) ?count|personas|personnes|personen|pessoas|persone`,
    maybe: 'party|size|qty|quantity|tickets|places|count',
    fit: isCount,
  },
  adults: {
    sure: counted('(adult|senior|youth|student|teen|concession|adulto|adulte)s?|adulti|erwachsene'),
  },
  children: {
    sure: counted('child|children|kids?|juniors?|ninos|enfants|kinder|criancas|bambini'),
  },
  infants: { sure: counted('infants?|baby|babies|toddlers?|bebes') },
  guestEmail: {
    sure: `${WHO}(e ?)?mail( address)?|correo`,
    maybe: `${WHO}contact( (info|details))?`,
    fit: (cell) => cell.includes('@'),
  },
  guestPhone: {
    sure: `${WHO}((mobile|cell) ?)?(phone|telephone|tel|mobile|mob|cell|whats ?app)( ${NUMBER})?|telefon[oe]?`,
    maybe: `${WHO}contact( (info|details|number|no))?`,
    fit: (cell) => /\d{3}/.test(cell),
  },
  reference: {
    sure: `(${ORDER} )?(reference|ref)( ${NUMBER})?|${ORDER} ${NUMBER}|referencia|referenz`,
    maybe: ORDER,
    fit: (cell) => /\d/.test(cell),
  },
  status: { sure: `(${ORDER} )?(status|state)|estado|statut|stato` },
  cancelled: { sure: '(is )?cancell?ed' },
  source: {
    sure: '((booking|sales) )?(source|channel)|(agent|agency|reseller|seller|partner|affiliate)( name)?|booked (via|through)',
  },
  pickup: {
    sure: '(hotel )?pick ?up( (place|point|location|address|hotel|from))?',
    maybe: 'hotel( name)?|accommodation|lodging|staying at',
  },
  guestNames: {
    sure: '(other|additional) (guests|names|passengers)|(guest|passenger|travell?er) names',
    fit: hasLetters,
  },
  notes: {
    sure: `(booking |internal )?${WHO}(note|comment|remark)s?|(special|dietary) (requests?|requirements|needs)|notas|bemerkungen`,
  },
  boat: { sure: '(boat|vessel)( name)?' },
  tripBoats: { sure: 'trip boats' },
  meetingPoint: { sure: 'trip meeting point' },
  private: { sure: 'private trip' },
  partyKey: { sure: 'party key' },
};

const whole = (pattern = '(?!)') => new RegExp(`^(${pattern})$`);
const RULES = Object.entries(WORDS).map(([field, { sure, maybe, fit = hasLetters }]) => ({
  field,
  fit,
  sure: whole(sure),
  maybe: whole(maybe),
}));

const MONEY =
  /\b(prices?|rates?|fares?|costs?|amounts?|fees?|paid|net|gross|revenue|usd|eur|gbp)\b|\p{Sc}/iu;
const OTHER_TIME =
  /\b(pick ?up|end|ends|return|back|arriv|finish|creat|book|purchas|updat|modif|duration|length|check|flight)/;

// "Child aged 4–12" is a count, but "Child ages" is not.
const AGE_RANGE = /\b(ages?|aged|under|over)(?= \d)|(?<=\d\W*)(years?|yrs)\b/g;

const wordsOf = (text) =>
  fold(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(AGE_RANGE, ' ')
    .replace(/\P{L}/gu, ' ')
    .replace(/ +/g, ' ')
    .trim();

// A note in brackets, as in "Child (4–12)" or "Date (dd/mm/yyyy)", may be left out.
const readingsOf = (text) => [text, text.replace(/[([].*?[)\]]/g, '')].map(wordsOf);

/** How many different fields some cells would name, if they were headers. */
export function countFieldsNamed(cells) {
  const names = cells.filter((cell) => cell.length < 100).flatMap(readingsOf);
  const fields = names.map((name) =>
    RULES.find(({ sure, maybe }) => sure.test(name) || maybe.test(name)),
  );
  return new Set(fields.filter(Boolean)).size;
}

const mostFit = (samples, fit) => samples.filter(fit).length * 2 > samples.length;

/** The first way of reading a column's header that means anything. */
function nameOf({ titles }) {
  const name = titles
    .flatMap(readingsOf)
    .find((words) => RULES.some(({ sure, maybe }) => sure.test(words) || maybe.test(words)));
  return name ?? '';
}

function strength({ sure, maybe, fit }, { name, samples }) {
  if (sure.test(name)) return mostFit(samples, fit) ? 3 : 1;
  return maybe.test(name) && mostFit(samples, fit) ? 2 : 0;
}

const holdsMoney = ({ titles, samples }) =>
  MONEY.test(titles.join(' ')) &&
  mostFit(samples, (cell) => /^\P{L}{1,7}$/u.test(cell) && !cell.includes(':'));

/** A missed status would book cancelled guests, and some sellers give the time only within a code. */
function withFieldsByContent(columns, fields) {
  const spare = columns.filter((_, index) => !fields[index]);
  const statusOf = (cell) => readStatus(nameKey(cell));
  const status =
    !fields.includes('status') &&
    spare.find(
      ({ samples }) =>
        mostFit(samples, statusOf) && samples.some((cell) => /^(confirm|cancel)/i.test(cell)),
    );

  const dates = columns[fields.indexOf('date')]?.samples ?? [];
  const hasTime = fields.includes('time') || dates.some((cell) => readDate(cell)?.time);
  const timed = spare.filter(
    ({ titles, samples }) =>
      !OTHER_TIME.test(wordsOf(titles.join(' '))) &&
      mostFit(samples, (cell) => hasClearTime(cell) && !isDate(cell)),
  );
  const time = !hasTime && timed.length === 1 && timed[0];

  const found = new Map([
    [status, 'status'],
    [time, 'time'],
  ]);
  return columns.map((column, index) => found.get(column) ?? fields[index]);
}

/**
 * @param {{ titles: string[], samples: string[] }[]} columns `titles` are the ways to read a header
 *   of two rows, the likeliest first.
 * @returns {(string | null)[]} The field of each column.
 */
export function matchColumns(columns) {
  const named = columns.map((column) => ({
    ...column,
    name: holdsMoney(column) ? '' : nameOf(column),
  }));
  const fields = columns.map(() => null);
  for (const rule of RULES) {
    const strengths = named.map((column, index) => (fields[index] ? 0 : strength(rule, column)));
    const best = strengths.indexOf(Math.max(...strengths));
    strengths.forEach((value, index) => {
      if (value > 0 && (index === best || IMPORT_FIELDS[rule.field].adds))
        fields[index] = rule.field;
    });
  }
  return withFieldsByContent(columns, fields);
}
