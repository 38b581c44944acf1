export * from './layers';
export * from './lettering';
export * from './metrics';
export * from './palette';
export * from './usePalette';
