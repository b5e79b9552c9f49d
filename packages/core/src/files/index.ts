export * from './names';
export * from './sniff';
