import {
  PLATE,
  plateDrawing,
  type DrawnPlate,
  type PlateBlock,
  type PlateLabel,
} from '@sikka/contract/plateDrawing';
import { create as parseFont, type Font } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { readFileSync } from 'node:fs';
import { getAssetPath } from './assets';

const loadFont = (name: string) =>
  parseFont(readFileSync(getAssetPath(`fonts/${name}.ttf`))) as Font;

const fonts: Record<PlateLabel['face'], Font> = {
  figures: loadFont('BarlowCondensed-SemiBold'),
  name: loadFont('IBMPlexSansArabic-Bold'),
};

const renderBlock = ({ x, y, width, height, fill }: PlateBlock) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

function renderLabel({ text, x, y, size, face, fill }: PlateLabel) {
  const font = fonts[face];
  // `layout` joins Arabic letters and returns the glyphs in left-to-right order.
  const { glyphs, positions } = font.layout(text);
  let pathData = '';
  let textWidth = 0;
  for (const [index, { xAdvance, xOffset, yOffset }] of positions.entries()) {
    pathData += glyphs[index]?.path.translate(textWidth + xOffset, yOffset).toSVG();
    textWidth += xAdvance;
  }

  // Font coordinates have the y axis pointing up from the baseline.
  const scale = size / font.unitsPerEm;
  const centerTransform = `translate(${-textWidth / 2} ${-font.capHeight / 2})`;
  const transform = `translate(${x} ${y}) scale(${scale} ${-scale}) ${centerTransform}`;
  return `<path transform="${transform}" fill="${fill}" d="${pathData}"/>`;
}

/** Text shaping dominates the render time, and all plates of an emirate share their name labels. */
const labelCache = new LRUCache<string, string, PlateLabel>({
  max: 500,
  memoMethod: (_key, _staleSvg, { context: label }) => renderLabel(label),
});

const renderCachedLabel = (label: PlateLabel) =>
  labelCache.memo(JSON.stringify(label), { context: label });

/** Renders text as glyph outlines, so neither the server nor the browser needs a system font. */
export function renderPlateSvg(plate: DrawnPlate) {
  const { width, height, radius, border, paper, ink } = PLATE;
  const { blocks, labels } = plateDrawing(plate);
  const outline = `width="${width}" height="${height}" rx="${radius}"`;
  // The clip path removes the outer half of the stroke, hence the doubled stroke width.
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
    <clipPath id="plate"><rect ${outline}/></clipPath>
    <g clip-path="url(#plate)">
      <rect ${outline} fill="${paper}"/>
      ${blocks.map(renderBlock).join('')}
      ${labels.map(renderCachedLabel).join('')}
      <rect ${outline} fill="none" stroke="${ink}" stroke-width="${border * 2}"/>
    </g>
  </svg>`;
}
