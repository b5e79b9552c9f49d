import zones from '@vvo/tzdb/raw-time-zones.json';

import { fold, searchWords } from '../../text';

// Hermes cannot list zones, so they come from a table. It is large: load this module on demand.

export interface ZoneChoice {
  /** The IANA name. */
  id: string;
  /** "Eastern Time" */
  name: string;
  /** "United States: New York City, Brooklyn" */
  places: string;
}

type Zone = (typeof zones)[number];

function choiceOf({ name, alternativeName, countryName, mainCities }: Zone): ZoneChoice {
  return { id: name, name: alternativeName, places: `${countryName}: ${mainCities.join(', ')}` };
}

function matches(zone: Zone, words: string[]): boolean {
  const { alternativeName, countryName, mainCities, group, abbreviation } = zone;
  const names = [alternativeName, countryName, abbreviation, ...mainCities, ...group].join(' ');
  const text = fold(names.replaceAll('_', ' '));
  return words.every((word) => text.includes(word.replaceAll('_', ' ')));
}

/** The home country's zones, or those that match a city, a country or a zone's name, with the home country's first. */
export function findZones(typed: string, homeCountry: string): ZoneChoice[] {
  const words = searchWords(typed);
  const found = zones.filter((zone) => matches(zone, words));
  const atHome = found.filter(({ countryCode }) => countryCode === homeCountry).reverse();
  const abroad = words.length > 0 ? found.filter((zone) => !atHome.includes(zone)) : [];
  return [...atHome, ...abroad].map(choiceOf);
}
