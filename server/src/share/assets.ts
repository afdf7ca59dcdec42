import { shippedPath } from '../shippedPath';

/** The path of a font or icon in the repository's `assets` directory, which the app also bundles. */
export const getAssetPath = (relativePath: string) => shippedPath(`../assets/${relativePath}`);
