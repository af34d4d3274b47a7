import { View } from 'react-native';
import { makeStyles, useTheme } from '../../utils/theming';

/** A picture of a figure that the text beside it states. */
const ProgressBar = ({ share, tone = 'accent' }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const backgroundColor = colors[tone === 'caution' ? 'amber' : tone];
  return (
    <View style={[styles.bar, styles.track]}>
      <View
        style={[
          styles.bar,
          { width: `${Math.min(share, 1) * 100}%`, backgroundColor },
        ]}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  bar: { height: 6, borderRadius: 3 },
  track: { backgroundColor: colors.border },
}));

export default ProgressBar;
