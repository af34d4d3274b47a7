import { makeStyles } from '../../utils/theming';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const LABEL_TONES = {
  primary: 'onButton',
  tinted: 'link',
  outline: 'text',
  plain: 'link',
  danger: 'card',
};

const Button = ({
  title,
  label = title,
  icon,
  kind = 'primary',
  compact,
  grow,
  isBusy,
  disabled,
  ...props
}) => {
  const styles = useStyles();
  const tone = disabled ? 'neutral' : LABEL_TONES[kind];
  const glows = kind === 'primary' && !compact && !disabled;
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        !compact && styles.tall,
        styles[disabled ? 'disabled' : kind],
        glows && styles.glow,
        grow && styles.grow,
      ]}
      {...props}
    >
      {isBusy ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={compact ? 18 : 22} />
      )}
      <AppText
        variant={compact ? 'label' : 'section'}
        tone={tone}
        align="center"
      >
        {title}
      </AppText>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: 14,
  },
  tall: { minHeight: 52, borderRadius: 16 },
  grow: { flexGrow: 1, minWidth: 112 },
  glow: { boxShadow: shadows.glow },
  primary: { backgroundColor: colors.button },
  tinted: {
    backgroundColor: colors.tint,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  outline: { borderWidth: 1.5, borderColor: colors.border },
  plain: { paddingHorizontal: 4 },
  danger: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.border },
}));

export default Button;
