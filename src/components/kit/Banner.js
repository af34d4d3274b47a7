import { StyleSheet } from 'react-native';
import { useTheme } from '../../utils/theming';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';

/** A note on a tinted ground. Children are its buttons. */
const Banner = ({ icon, tone = 'link', title, message, children }) => {
  const backgroundColor = useTheme().fills[tone];
  return (
    <Row
      role={tone === 'link' ? undefined : 'alert'}
      gap={10}
      align="flex-start"
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon} tone={tone} />
      <Stack grow gap={2}>
        {title && <AppText variant="label">{title}</AppText>}
        <AppText>{message}</AppText>
        {children && (
          <Row gap={12} wrap style={styles.actions}>
            {children}
          </Row>
        )}
      </Stack>
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: { padding: 12, borderRadius: 14 },
  actions: { rowGap: 0, marginLeft: -4, marginBottom: -10 },
});

export default Banner;
