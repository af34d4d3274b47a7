import { DISCLAIMER } from '@gablewise/core/notices';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Button,
  Card,
  FadeIn,
  IconDisc,
  Logo,
  Row,
  Stack,
} from '../components/kit';
import BrandPanel from '../components/layout/BrandPanel';
import Screen from '../components/layout/Screen';
import { COLUMN } from '../constants/theme';
import { useAction } from '../hooks/useAction';
import { useStores } from '../hooks/useStores';
import { makeStyles } from '../utils/theming';

const PROMISES = [
  ['camera-outline', 'Photograph the home', 'Five photos are enough to start'],
  ['chart-line', 'See what it is worth', 'Value, returns, hazards and schools'],
  ['send-outline', 'Send it to your lender', 'A finished PDF in one tap'],
];

const SignInScreen = ({ navigation }) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [signIn, isSigningIn] = useAction(
    'Could not sign you in',
    useStores().session.signIn,
  );

  return (
    <Screen>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.page, { paddingBottom: bottom }]}
      >
        <BrandPanel hasSkyline style={styles.sky} contentStyle={styles.brand}>
          <View style={styles.halo}>
            <View style={styles.badge}>
              <Logo size={64} tone="gradientStart" />
            </View>
          </View>
          <AppText role="heading" variant="hero" tone="white">
            Gablewise
          </AppText>
          <AppText variant="input" tone="white" align="center">
            Know a home before you offer.
          </AppText>
        </BrandPanel>

        <FadeIn style={styles.ground}>
          <Card raised gap={16} style={styles.card}>
            {PROMISES.map(([icon, title, detail]) => (
              <Row key={icon} gap={14}>
                <IconDisc icon={icon} />
                <Stack grow>
                  <AppText variant="label">{title}</AppText>
                  <AppText tone="muted">{detail}</AppText>
                </Stack>
              </Row>
            ))}
            <Button
              icon="google"
              title="Continue with Google"
              isBusy={isSigningIn}
              onPress={signIn}
            />
          </Card>
          <AppText variant="caption" tone="muted" align="center">
            {DISCLAIMER}
          </AppText>
          <Button
            compact
            kind="plain"
            title="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
        </FadeIn>
      </ScrollView>
    </Screen>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  page: { flexGrow: 1 },
  sky: { flexGrow: 3, justifyContent: 'center' },
  brand: {
    alignItems: 'center',
    paddingHorizontal: 20,
    paddingTop: 20,
    paddingBottom: 80,
  },
  halo: {
    marginBottom: 14,
    padding: 10,
    borderRadius: 99,
    backgroundColor: colors.glass,
  },
  badge: { padding: 20, borderRadius: 99, backgroundColor: colors.white },
  ground: {
    ...COLUMN,
    maxWidth: 460,
    flexGrow: 1,
    marginTop: -40,
    paddingHorizontal: 20,
    paddingBottom: 8,
  },
  card: { marginBottom: 24, padding: 20, borderRadius: 24 },
}));

export default SignInScreen;
