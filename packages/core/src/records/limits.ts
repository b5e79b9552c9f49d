export const LIMITS = {
  fileBytes: 25 * 1024 * 1024,
  textCharacters: 50_000,
  stepCharacters: 300,
  recordBytes: 512 * 1024,
  syncChanges: 1000,
  syncBytes: 4 * 1024 * 1024,
  profiles: 50,
  accountRecords: 1_000_000,
  accountFileBytes: 20 * 1024 ** 3,
  assistantMessagesPerDay: 30,
  exportJournalEntries: 20_000,
} as const;
