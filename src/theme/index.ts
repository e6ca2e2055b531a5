export * from './colors';
export * from './layouts';
export * from './metrics';
export * from './textStyles';
