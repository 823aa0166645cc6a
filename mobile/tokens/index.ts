export * from './corner';
export * from './palette';
export * from './shadow';
export * from './size';
export * from './space';
export * from './timing';
export * from './type-scale';
export * from './typeface';
