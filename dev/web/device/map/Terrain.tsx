import { pageLanguage } from '../locale';
import land from './land.json';
import { places, roads } from './places';
import { degreesToPixels, pointOf, type Viewport } from './viewport';

const roadNetwork = roads.map(road => `M${road}`).join('');

export function Terrain({ view }: { view: Viewport }) {
  return (
    <g aria-hidden>
      <g transform={degreesToPixels(view)}>
        <path className="shallows" d={land.uae + land.neighbours} />
        <path className="abroad" d={land.neighbours} />
        <path className="land" d={land.uae} />
        <path className="verge" d={roadNetwork} />
        <path className="road" d={roadNetwork} />
      </g>
      {places
        .filter(place => view.zoom >= place.fromZoom)
        .map(place => {
          const { x, y } = pointOf(view, place);
          return (
            <g key={place.name.en} className={place.isCity ? 'place city' : 'place'}>
              <circle cx={x} cy={y} r={place.isCity ? 4 : 2.5} />
              <text x={x} y={y + 17}>
                {place.name[pageLanguage()]}
              </text>
            </g>
          );
        })}
    </g>
  );
}
