export * from './matchStats';
export { formatConversionRate, type Conversion, type PlayStats } from './playStats';
