export * from './handicap';
export * from './progression';
export * from './result';
export * from './score';
