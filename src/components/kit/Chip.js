import { StyleSheet } from 'react-native';
import { useTheme } from '../../utils/theming';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const Chip = ({ title, icon, tone = 'link', large, style }) => {
  const backgroundColor = useTheme().fills[tone];
  return (
    <Row
      gap={large ? 6 : 4}
      style={[styles.chip, large && styles.large, { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} tone={tone} size={large ? 16 : 13} />}
      <AppText variant="tag" tone={tone} style={large && styles.largeText}>
        {title}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 16,
  },
  large: { paddingHorizontal: 12, paddingVertical: 8 },
  largeText: { fontSize: 13 },
});

export default Chip;
