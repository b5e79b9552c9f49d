/** Read from the language tags, since expo-localization would load number formats before the first screen. */
export function deviceRegions(): (string | null)[] {
  return navigator.languages.map((tag) => /-([a-z]{2})(-|$)/i.exec(tag)?.[1]?.toUpperCase() ?? null);
}
