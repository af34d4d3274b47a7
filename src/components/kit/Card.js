import { View } from 'react-native';
import { makeStyles } from '../../utils/theming';

const Card = ({ gap = 12, raised, style, ...props }) => {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, { gap }, raised && styles.raised, style]}
      {...props}
    />
  );
};

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    padding: 16,
    borderRadius: 20,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  raised: { boxShadow: shadows.raised },
}));

export default Card;
