export * from './checks';
export * from './defaults';
export * from './names';
export * from './profilePhoto';
export * from './sniff';
export * from './standing';
