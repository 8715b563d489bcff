export * from './chukkerRecords';
export * from './fileName';
