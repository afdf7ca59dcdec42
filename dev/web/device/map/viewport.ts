import { clamp } from '@sikka/contract/numbers';
import type { Coordinates } from '../../../../src/device/types';

/** The place in the middle of the map, and the pixels in a degree of latitude. */
export interface Viewport extends Coordinates {
  zoom: number;
}

/** Pixels from the middle of the map. */
export interface Point {
  x: number;
  y: number;
}

export const CITY_ZOOM = 900;
const MIDDLE: Point = { x: 0, y: 0 };

/** How much shorter a degree of longitude is than one of latitude, across the UAE. */
const NARROWING = 0.91;

export const pointOf = (view: Viewport, { lat, lng }: Coordinates): Point => ({
  x: (lng - view.lng) * view.zoom * NARROWING,
  y: (view.lat - lat) * view.zoom,
});

export const placeAt = (view: Viewport, { x, y }: Point): Coordinates => ({
  lat: view.lat - y / view.zoom,
  lng: view.lng + x / (view.zoom * NARROWING),
});

/** The SVG transform for shapes that are drawn in longitude and latitude. */
export const degreesToPixels = ({ lat, lng, zoom }: Viewport) =>
  `scale(${zoom * NARROWING} ${-zoom}) translate(${-lng} ${-lat})`;

export function dragged(view: Viewport, by: Point): Viewport {
  const { lat, lng } = placeAt(view, { x: -by.x, y: -by.y });
  return {
    zoom: view.zoom,
    lat: clamp(lat, { min: 22.5, max: 26.3 }),
    lng: clamp(lng, { min: 51.5, max: 56.6 }),
  };
}

/** Zooms so that the place under `anchor` stays there. */
export const zoomed = (view: Viewport, factor: number, anchor = MIDDLE) =>
  dragged(
    { ...placeAt(view, anchor), zoom: clamp(view.zoom * factor, { min: 110, max: 7200 }) },
    anchor,
  );
