export { catchUp } from './bells';
export { shiftDeviceTime, type ClockCommand } from './commands';
export * from './cues';
export * from './offers';
export * from './reading';
export * from './time';
