import { useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { FILL, TOUCH_TARGET } from '../../constants/theme';
import { dragCrop, scaleToFit } from '../../utils/photoGeometry';
import { makeStyles, useTheme } from '../../utils/theming';
import Photo from './Photo';

// Corners overhang the photo, and Android ignores touches outside a parent.
const MARGIN = TOUCH_TARGET / 2;
const CORNERS = ['start', 'end'].flatMap(x =>
  ['start', 'end'].map(y => ({ x, y })),
);

const Grip = ({ box, crop, onDrag, children }) => {
  const styles = useStyles();
  const grabbed = useRef(null);
  // Measured from the first touch, so the frame keeps up with the finger.
  const drag = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: ({ absoluteX, absoluteY }) => {
      grabbed.current = { crop, absoluteX, absoluteY };
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      const from = grabbed.current;
      onDrag(from.crop, absoluteX - from.absoluteX, absoluteY - from.absoluteY);
    },
  });
  return (
    <View style={[styles.placed, box]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.grip}>
          {children}
        </View>
      </GestureDetector>
    </View>
  );
};

/** A photo under a frame that can be moved and resized. `crop` is in the photo's pixels. */
const CropFrame = ({ photo, area, crop, onChange }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const scale = scaleToFit(photo, {
    width: area.width - 2 * MARGIN,
    height: area.height - 2 * MARGIN,
  });
  const shown = { width: photo.width * scale, height: photo.height * scale };
  const [x, y, width, height] = [crop.x, crop.y, crop.width, crop.height].map(
    pixels => pixels * scale,
  );
  const outline = `M${x} ${y}h${width}v${height}h${-width}z`;
  const thirds = [1, 2]
    .map(
      n =>
        `M${x + (width * n) / 3} ${y}v${height}M${x} ${y + (height * n) / 3}h${width}`,
    )
    .join('');
  const dragging = edges => (from, right, down) =>
    onChange(
      dragCrop(from, photo, edges, { x: right / scale, y: down / scale }),
    );

  return (
    <View style={styles.stage}>
      <View style={shown}>
        <Photo uri={photo.uri} label="The photo being cropped" style={FILL} />
        <Svg {...shown} style={styles.mask}>
          <Path
            d={`M0 0H${shown.width}V${shown.height}H0z${outline}`}
            fillRule="evenodd"
            fill={colors.black}
            fillOpacity={0.6}
          />
          <Path d={thirds} stroke={colors.white} strokeOpacity={0.5} />
          <Path d={outline} fill="none" stroke={colors.white} strokeWidth={2} />
        </Svg>
      </View>
      <Grip
        box={{ left: x + MARGIN, top: y + MARGIN, width, height }}
        crop={crop}
        onDrag={dragging({ x: 'both', y: 'both' })}
      />
      {CORNERS.map(edges => (
        <Grip
          key={edges.x + edges.y}
          box={[
            styles.corner,
            {
              left: edges.x === 'end' ? x + width : x,
              top: edges.y === 'end' ? y + height : y,
            },
          ]}
          crop={crop}
          onDrag={dragging(edges)}
        >
          <View style={styles.knob} />
        </Grip>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  stage: { margin: 'auto', padding: MARGIN },
  mask: { position: 'absolute' },
  placed: { position: 'absolute' },
  grip: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  corner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  knob: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.accent,
  },
}));

export default CropFrame;
