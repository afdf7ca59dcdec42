import { type MouseEvent, type PointerEvent, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type { PinMapProps } from '../../../../src/device/types';
import { pageLanguage } from '../locale';
import './map.css';
import { Terrain } from './Terrain';
import {
  CITY_ZOOM,
  dragged,
  placeAt,
  type Point,
  pointOf,
  type Viewport,
  zoomed,
} from './viewport';

/** A press that travels further than this many pixels is a drag. */
const TAP_SLOP = 6;

const zoomButtons = [
  { sign: '+', factor: 2, name: { en: 'Zoom in', ar: 'تكبير' } },
  { sign: '−', factor: 0.5, name: { en: 'Zoom out', ar: 'تصغير' } },
];

function pointUnder({ currentTarget, clientX, clientY }: MouseEvent): Point {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
}

function Pin({ x, y }: Point) {
  return (
    <g className="pin" data-testid="map-pin" transform={`translate(${x} ${y})`}>
      <ellipse rx={7} ry={2.5} />
      <path d="M0 0C-4-9-14-16-14-26a14 14 0 0 1 28 0C14-16 4-9 0 0Z" />
      <circle cy={-26} r={5} />
    </g>
  );
}

export function PinMap({ center: { lat, lng }, pin, onPin, label, dark, style }: PinMapProps) {
  const [view, setView] = useState<Viewport>({ lat, lng, zoom: CITY_ZOOM });
  const press = useRef<{ from: Point; view: Viewport; isDrag: boolean }>(undefined);

  useEffect(() => setView(({ zoom }) => ({ lat, lng, zoom })), [lat, lng]);

  function startPress(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    press.current = { from: pointUnder(event), view, isDrag: false };
  }

  function followPress(event: PointerEvent) {
    if (!press.current) {
      return;
    }
    const { x, y } = pointUnder(event);
    const by = { x: x - press.current.from.x, y: y - press.current.from.y };
    press.current.isDrag ||= Math.hypot(by.x, by.y) > TAP_SLOP;
    if (press.current.isDrag) {
      setView(dragged(press.current.view, by));
    }
  }

  function endPress(event: PointerEvent) {
    if (press.current?.isDrag === false) {
      onPin?.(placeAt(view, pointUnder(event)));
    }
  }

  return (
    <View style={style}>
      <div className={dark ? 'map dark' : 'map'} dir="ltr">
        <svg
          role="img"
          aria-label={label}
          onPointerDown={startPress}
          onPointerMove={followPress}
          onPointerUp={endPress}
          onLostPointerCapture={() => (press.current = undefined)}
          onWheel={event => setView(zoomed(view, 2 ** (-event.deltaY / 300), pointUnder(event)))}
        >
          <svg x="50%" y="50%" overflow="visible">
            <Terrain view={view} />
            {pin && <Pin {...pointOf(view, pin)} />}
          </svg>
        </svg>
        <div className="zoom">
          {zoomButtons.map(({ sign, factor, name }) => (
            <button
              key={sign}
              aria-label={name[pageLanguage()]}
              onClick={() => setView(zoomed(view, factor))}
            >
              {sign}
            </button>
          ))}
        </div>
      </div>
    </View>
  );
}
