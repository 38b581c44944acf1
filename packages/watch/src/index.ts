export * from './link';
export * from './messages';
export * from './read';
