export * from './clock';
export * from './match';
export * from './plays';
export * from './score';
