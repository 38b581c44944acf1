export * from './typography';
export * from './metrics';
export * from './palette';
export * from './useIsTight';
export * from './usePalette';
