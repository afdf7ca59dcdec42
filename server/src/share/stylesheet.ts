import { palettes, type Palette } from '@sikka/contract/palettes';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { shippedPath } from '../shippedPath';

function declareColorVariables(palette: Palette) {
  const declarations = Object.entries(palette).map(([name, color]) => `--${name}:${color}`);
  return `:root{${declarations.join(';')}}`;
}

export const stylesheet = [
  declareColorVariables(palettes.light),
  `@media (prefers-color-scheme:dark){${declareColorVariables(palettes.dark)}}`,
  readFileSync(shippedPath('templates/page.css'), 'utf8'),
]
  .join('')
  // Browsers normalise line endings before hashing, so a CRLF checkout would fail the policy.
  .replace(/\s+/g, ' ');

/** The Content-Security-Policy source that allows this inline stylesheet and no other. */
export const stylesheetHashSource = `'sha256-${createHash('sha256').update(stylesheet).digest('base64')}'`;
