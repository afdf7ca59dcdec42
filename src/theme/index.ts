export * from './palettes';
export * from './theme';
export * from './tokens';
