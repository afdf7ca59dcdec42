export * from './palettes';
export * from './theme';
export * from './tokens';
export * from './useIsNarrow';
