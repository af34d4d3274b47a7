import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { makeStyles } from '../../utils/theming';
import { AppText, Card, IconDisc, Stack } from '../kit';

const LOOKS = {
  success: { icon: 'check', tone: 'good' },
  error: { icon: 'alert-circle-outline', tone: 'danger' },
  info: { icon: 'information-outline', tone: 'accent' },
};

// Clear of the header, whose buttons are the likeliest next tap.
const BELOW_HEADER = 72;

const ToastCard = ({ type, text1, text2, isVisible }) => {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <Card raised role="alert" style={styles.toast}>
      <IconDisc {...LOOKS[type]} size={36} />
      <Stack grow>
        <AppText variant="label">{text1}</AppText>
        {text2 ? (
          <AppText variant="caption" tone="muted" numberOfLines={4}>
            {text2}
          </AppText>
        ) : null}
      </Stack>
    </Card>
  );
};

const renderToast = props => <ToastCard {...props} />;
const CONFIG = { success: renderToast, error: renderToast, info: renderToast };

const ToastHost = () => (
  <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + BELOW_HEADER} />
);

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '92%',
    maxWidth: 480,
    padding: 12,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

export default ToastHost;
