import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN } from '../../constants/theme';
import { makeStyles } from '../../utils/theming';
import BrandBackdrop from './BrandBackdrop';

/** The blue top of a screen, reaching under the status bar. */
const BrandPanel = ({ hasSkyline, style, contentStyle, children }) => (
  <View
    style={[useStyles().panel, { paddingTop: useSafeAreaInsets().top }, style]}
  >
    <BrandBackdrop hasSkyline={hasSkyline} />
    <View style={[COLUMN, contentStyle]}>{children}</View>
  </View>
);

const useStyles = makeStyles(({ colors }) => ({
  panel: { overflow: 'hidden', backgroundColor: colors.gradientStart },
}));

export default BrandPanel;
