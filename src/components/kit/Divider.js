import { View } from 'react-native';
import { makeStyles } from '../../utils/theming';

const Divider = () => <View style={useStyles().rule} />;

const useStyles = makeStyles(({ colors }) => ({
  rule: { height: 1, backgroundColor: colors.border },
}));

export default Divider;
