export function getLocales(): object[] {
  return [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'US', decimalSeparator: '.' }];
}

export function getCalendars(): object[] {
  return [{ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, uses24hourClock: false }];
}
