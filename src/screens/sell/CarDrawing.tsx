import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { palettes } from '../../theme';

const BODY =
  'M12 64V46Q12 40 15 35L29 14Q32 10 38 9Q85 5 128 8Q137 9 144 14L169 32L213 38Q227 40 229 50L230 63Q230 70 223 70H18Q12 70 12 64Z';
const WINDOWS =
  'M31 32L40 17Q41 15 44 15L64 14L60 32ZM66 32L70 13.6L101 13V32ZM107 32V13L126 14Q133 14 139 19L157 32Z';
const SEAMS = 'M104 36V63M161 37Q164 48 161 63M68 41H78M112 41H122M82 63H161';
const WHEELS = [56, 188];

// It stands on the button colour, which both themes share.
const { card, text, outline, star, heart } = palettes.light;

export const CarDrawing = () => (
  <Svg width={240} height={92} viewBox="0 0 240 92">
    <Ellipse cx={121} cy={85} rx={112} ry={4} fill={text} opacity={0.3} />
    <Path d={BODY} fill={card} />
    <Path d={WINDOWS} fill={text} />
    <Path d={SEAMS} fill="none" stroke={outline} strokeWidth={1.2} strokeLinecap="round" />
    <Path d="M208 42L224 44Q227 46 227 50L213 48Z" fill={star} />
    <Path d="M13 39H28L25 45H12Z" fill={heart} />
    {WHEELS.map(cx => (
      <G key={cx}>
        <Circle cx={cx} cy={67} r={19} fill={text} />
        <Circle cx={cx} cy={67} r={11.5} fill="none" stroke={card} strokeWidth={1.5} />
        <Circle
          cx={cx}
          cy={67}
          r={7}
          fill="none"
          stroke={card}
          strokeWidth={9}
          strokeDasharray="3 5.8"
        />
        <Circle cx={cx} cy={67} r={3.5} fill={card} />
      </G>
    ))}
  </Svg>
);
