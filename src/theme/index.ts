export * from './colors';
export * from './live-layout';
export * from './metrics';
export * from './typography';
