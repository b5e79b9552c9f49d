export * from './emergencyNumber';
export * from './regionalDefaults';
