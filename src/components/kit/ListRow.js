import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Row from './Row';
import Stack from './Stack';
import Touchable from './Touchable';

const CHEVRON = <Icon name="chevron-right" tone="muted" />;

const ListRow = ({
  icon,
  leading,
  title,
  detail,
  tone,
  trailing = CHEVRON,
  ...props
}) => (
  <Touchable style={styles.row} {...props}>
    <Row gap={12}>
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      <Stack grow>
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </Stack>
      {trailing}
    </Row>
  </Touchable>
);

const styles = StyleSheet.create({ row: { paddingVertical: 2 } });

export default ListRow;
