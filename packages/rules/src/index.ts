export * from './clock';
export * from './match';
export * from './plays';
export * from './record';
export * from './score';
export * from './season';
export * from './stats';
