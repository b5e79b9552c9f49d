import { fold } from '../text';

/** Words that frightened thumbs get wrong, and how many slips each can take before it could be any word. */
const SLIPS_ALLOWED: Record<string, number> = {
  ambulance: 2,
  ambulancia: 2,
  anaphylactic: 3,
  anaphylaxis: 3,
  anafilaxia: 2,
  bleeding: 1,
  breathe: 1,
  breathing: 1,
  choking: 1,
  collapsed: 1,
  conscious: 2,
  convulsing: 2,
  convulsion: 2,
  convulsionando: 2,
  emergencia: 2,
  emergency: 2,
  epinephrine: 2,
  inconsciente: 2,
  overdose: 1,
  poison: 1,
  purple: 1,
  respira: 1,
  respirar: 1,
  responding: 2,
  responsive: 1,
  seizing: 1,
  seizure: 2,
  sobredosis: 2,
  swallowed: 1,
  swelling: 1,
  swollen: 1,
  tracheostomy: 3,
  unconscious: 3,
  unresponsive: 3,
};

/** Real words that lie within those slips. */
const LOOK_ALIKES = new Set(
  `blending breeding breath breaths breathed breathes breather breaching cooking choosing conscience conclusion
  confusion concussion consulting convincing convening emergence emergent emerged prison person respiro resounding
  secure sizing seize seized selling smelling spelling shelling stolen inconstante responsibly`.split(/\s+/),
);

/** Slips too far from the word for counting to find, and names that only look alarming. */
const REWRITES: [RegExp, string][] = [
  [/\b(?:[sc](?:ei|ie|ee|ea|e|i)[zsj]h?(?:u|ou|e|o|iu)?re?s?)\b(?<!\b(?:sire|cesar|sizer)s?)/g, 'seizure'],
  [/\bbr(?:ee|e|a|ie)th(ing|in|e)?\b/g, 'breath$1'],
  [/\b(?:chocking|chokeing)\b/g, 'choking'],
  [/\b(?:hlep|halp|hepl|helpp)\b/g, 'help'],
  [/\b(?:trake|trache|traech|trac|trachy)\b/g, 'trach'],
  [/\b(?:blu|bleu)\b/g, 'blue'],
  [/\b(?:nto|nt|nit)\b/g, 'not'],
  [/\b(not|cant|wont|isnt|stopped|no)(?=breath|resp|wak)/g, '$1 '],
  [/\bblue (?:cross|shield|badge)\b/g, 'insurer'],
];

/** Insertions, deletions, changes and swaps of neighbours. */
function slipsBetween(typed: string, meant: string): number {
  const rows = [Array.from({ length: meant.length + 1 }, (_, column) => column)];
  for (let i = 1; i <= typed.length; i++) {
    const above = rows[i - 1]!;
    const row = [i];
    for (let j = 1; j <= meant.length; j++) {
      const swapped = typed[i - 1] === meant[j - 2] && typed[i - 2] === meant[j - 1];
      const changed = above[j - 1]! + (typed[i - 1] === meant[j - 1] ? 0 : 1);
      row[j] = Math.min(above[j]! + 1, row[j - 1]! + 1, changed, swapped ? rows[i - 2]![j - 2]! + 1 : Infinity);
    }
    rows.push(row);
  }
  return rows[typed.length]![meant.length]!;
}

function respell(word: string): string {
  if (LOOK_ALIKES.has(word)) return word;
  let best = { word, slips: Infinity };
  for (const [meant, allowed] of Object.entries(SLIPS_ALLOWED)) {
    if (meant[0] !== word[0] || Math.abs(meant.length - word.length) > allowed) continue;
    const slips = slipsBetween(word, meant);
    if (slips <= allowed && slips < best.slips) best = { word: meant, slips };
  }
  return best.word;
}

/** A message without capitals, accents, apostrophes or stretched letters, and with ` . ` between its sentences. */
export function plainWords(message: string): string {
  const words = fold(message)
    .replace(/['`´\u200b-\u200d\u00ad]/g, '')
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(/[^a-z0-9.!?]+/g, ' ')
    .replace(/(\d)\.(?=\d)/g, '$1 ')
    .replace(/\.{2,}/g, ' ')
    .replace(/[.!?]+/g, ' . ')
    .replace(/ +/g, ' ')
    .trim();
  return REWRITES.reduce((text, [typed, meant]) => text.replace(typed, meant), words).replace(/[a-z]{5,}/g, respell);
}
