import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, THEMES } from '../../constants/theme';
import { ThemeContext } from '../../utils/theming';
import { AppText, IconButton, Row } from '../kit';
import Screen from './Screen';

/** The camera, cropper and viewer: dark in either theme, so the picture leads. */
const BlackScreen = ({ title, aside, footer, children }) => {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ThemeContext value={THEMES.dark}>
      <Screen isBlack>
        <Row style={[styles.bar, { marginTop: top }]}>
          <IconButton
            icon="close"
            label="Close"
            onPress={() => navigation.goBack()}
          />
          <AppText role="heading" variant="section" grow>
            {title}
          </AppText>
          {aside}
        </Row>
        {children}
        <View style={[styles.footer, { marginBottom: bottom }]}>{footer}</View>
      </Screen>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({
  bar: { padding: 8, paddingRight: 16 },
  footer: { ...COLUMN, gap: 12, padding: 16 },
});

export default BlackScreen;
