import { ENGLISH_EMERGENCIES } from './emergencyEnglish';
import { SPANISH_EMERGENCIES } from './emergencySpanish';
import { anyPhrase } from './phrases';
import { plainWords } from './plainWords';

const KINDS = [...Object.values(ENGLISH_EMERGENCIES), ...Object.values(SPANISH_EMERGENCIES)].map(anyPhrase);

/**
 * Whether a message gets the emergency text instead of a reply. The device and the server both ask.
 * It reads words, not tense or intent: "seizure" counts even in "her seizure diary".
 */
export function hasEmergencyWords(message: string): boolean {
  const words = plainWords(message);
  return KINDS.some((kind) => kind.test(words));
}
