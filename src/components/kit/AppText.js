import { mapValues } from '@gablewise/core/fields';
import { Text } from 'react-native';
import { TYPE } from '../../constants/theme';
import { makeStyles } from '../../utils/theming';

// Text that is already large needs to grow less to be readable.
const MOST_GROWTH = { hero: 1.3, title: 1.5, figure: 1.5 };

const AppText = ({
  variant = 'body',
  tone = 'text',
  align,
  grow,
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[variant] ?? 2}
      style={[
        styles.base,
        styles[variant],
        styles[tone],
        styles[align],
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
};

const useStyles = makeStyles(({ colors }) => ({
  ...TYPE,
  ...mapValues(colors, color => ({ color })),
  base: { flexShrink: 1, maxWidth: '100%' },
  grow: { flex: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));

export default AppText;
