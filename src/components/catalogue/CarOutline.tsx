import { memo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import { carGeometry, type CarGeometry, type DrawnCar } from './carGeometry';

/** Room for the half of a stroke that lies outside the shape. */
const BLEED = 2;

function Drawing({ car, width, children }: PropsWithChildren<{ car: CarGeometry; width: number }>) {
  const { colors } = useTheme();
  const size = { width: width + 2 * BLEED, height: car.height + 2 * BLEED };
  return (
    <View aria-hidden style={{ margin: -BLEED }}>
      <Svg {...size} viewBox={`${-BLEED} ${-BLEED} ${size.width} ${size.height}`}>
        <G
          fill={colors.card}
          stroke={colors.accent}
          strokeWidth={car.length > 120 ? 1.6 : 1}
          strokeLinejoin="round"
          strokeLinecap="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}

export function SideView({ car }: { car: CarGeometry }) {
  const { colors } = useTheme();
  const { shape, length, height, wheel, level } = car;
  const pillars = shape.pillars.map(at => (length * at) / 100);
  return (
    <Drawing car={car} width={length}>
      <Path d={car.side} fill={colors.accentTint} />
      {!!shape.glass && (
        <Path
          d={`${car.path(shape.glass, length, 0.5)} Z`}
          fill={colors.accent}
          fillOpacity={0.3}
          stroke="none"
        />
      )}
      {pillars.map(x => (
        <Path
          key={x}
          d={`M${x},${level(shape.belt)} V${level(94.5)}`}
          stroke={colors.accentTint}
          strokeWidth={length / 60}
          strokeLinecap="butt"
        />
      ))}
      {[car.frontAxle, car.rearAxle].map(axle => (
        <G key={axle}>
          <Circle cx={axle} cy={height - wheel} r={wheel} fill={colors.accent} stroke="none" />
          <Circle cx={axle} cy={height - wheel} r={wheel * 0.62} stroke="none" />
          <Circle cx={axle} cy={height - wheel} r={wheel * 0.16} />
        </G>
      ))}
    </Drawing>
  );
}

export function FrontView({ car }: { car: CarGeometry }) {
  const { colors } = useTheme();
  const { width, height, wheel } = car;
  const { sill, belt } = car.shape;
  const closed = (corners: string, roundness = 0.15) => `${car.path(corners, width, roundness)} Z`;
  const [brow, chin] = [belt - 11, belt - 19];
  return (
    <Drawing car={car} width={width}>
      {[0.03, 0.83].map(x => (
        <Rect
          key={x}
          x={width * x}
          y={height - wheel * 1.4}
          width={width * 0.14}
          height={wheel * 1.4}
          rx={3}
          fill={colors.accent}
          stroke="none"
        />
      ))}
      <Path
        fill={colors.accentTint}
        d={closed(
          `50,${sill} 0,${sill} 0,${belt - 5} 6,${belt + 2} 16,100 84,100 94,${belt + 2} 100,${belt - 5} 100,${sill} 50,${sill}`,
          0.6,
        )}
      />
      <Path
        d={closed(`12,${belt + 2} 20,93 80,93 88,${belt + 2}`, 0.3)}
        fill={colors.accent}
        fillOpacity={0.3}
        stroke="none"
      />
      <Path d={closed(`7,${brow + 1} 24,${brow - 1} 25,${chin} 7,${chin + 1}`)} />
      <Path d={closed(`93,${brow + 1} 76,${brow - 1} 75,${chin} 93,${chin + 1}`)} />
      <Path d={closed(`31,${brow - 1} 69,${brow - 1} 66,${chin - 8} 34,${chin - 8}`)} />
      <Path d={car.path(`24,${sill + 9} 76,${sill + 9}`, width)} />
    </Drawing>
  );
}

/** A car from the side, `length` points long. */
export const CarOutline = memo(({ car, length }: { car: DrawnCar; length: number }) => (
  <SideView car={carGeometry(car, length)} />
));
