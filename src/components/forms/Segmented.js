import { View } from 'react-native';
import { makeStyles } from '../../utils/theming';
import { AppText, Touchable } from '../kit';

/** `options` maps each value to its title. */
const Segmented = ({ label, options, value, onChange }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {Object.entries(options).map(([option, title]) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          style={styles.option}
          onPress={() => onChange(option)}
        >
          <View style={[styles.face, option === value && styles.chosen]}>
            <AppText
              variant="label"
              align="center"
              tone={option === value ? 'onButton' : 'link'}
            >
              {title}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: 14,
    backgroundColor: colors.tint,
  },
  option: { flexGrow: 1, padding: 4 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 10,
  },
  chosen: { backgroundColor: colors.button },
}));

export default Segmented;
