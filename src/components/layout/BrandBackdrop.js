import { memo } from 'react';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { FILL } from '../../constants/theme';
import { useSvgId, useTheme } from '../../utils/theming';
import { Measured } from '../kit';

const STREET_WIDTH = 400;
// Left edge, width and height. The tall ones stand in front and have a window.
const HOUSES = [
  [-6, 62, 62],
  [58, 64, 78],
  [126, 56, 56],
  [184, 74, 96],
  [262, 58, 64],
  [324, 68, 88],
];

const renderStreet = (left, ground, color) =>
  HOUSES.map(([offset, width, height]) => {
    const x = left + offset;
    const roof = width * 0.36;
    const isTall = height > 80;
    return (
      <G key={x} fill={color}>
        <Path
          fillOpacity={isTall ? 0.12 : 0.07}
          d={`M${x} ${ground}v${roof - height}l${width / 2} ${-roof}l${width / 2} ${roof}V${ground}z`}
        />
        {isTall && (
          <Rect
            x={x + width / 2 - 6}
            y={ground - height + roof + 6}
            width={12}
            height={14}
            rx={2}
            fillOpacity={0.2}
          />
        )}
      </G>
    );
  });

/** The blue gradient behind a header, with a row of houses along its foot. */
const BrandBackdrop = ({ hasSkyline }) => {
  const { colors } = useTheme();
  const id = useSvgId();
  return (
    <Measured style={[FILL, { backgroundColor: colors.gradientStart }]}>
      {({ width, height }) => (
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.gradientStart} />
              <Stop offset="1" stopColor={colors.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={width} height={height} fill={`url(#${id})`} />
          {hasSkyline &&
            Array.from(
              { length: Math.ceil(width / STREET_WIDTH) },
              (_, street) =>
                renderStreet(street * STREET_WIDTH, height, colors.white),
            )}
        </Svg>
      )}
    </Measured>
  );
};

export default memo(BrandBackdrop);
