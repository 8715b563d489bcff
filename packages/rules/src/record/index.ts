export * from './chukkerRecords';
export * from './fileName';
export * from './lineupRecord';
