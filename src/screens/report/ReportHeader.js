import { placeLine } from '@gablewise/core/property';
import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, IconButton, Row, Stack } from '../../components/kit';
import { COLUMN } from '../../constants/theme';
import { titleOf } from '../../utils/reportRecord';
import { makeStyles } from '../../utils/theming';

const NARROW_SCREEN = 350;

const ReportHeader = ({ record, onOpen }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const title = titleOf(record);
  const send = {
    icon: 'send',
    label: 'Send to lender',
    onPress: () => onOpen('send'),
  };

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Row gap={0} style={styles.bar}>
        <IconButton
          icon="arrow-left"
          label="Back"
          isRepeatable
          fill="page"
          size={40}
          onPress={() => navigation.goBack()}
        />
        <Stack grow style={styles.titles}>
          <AppText role="heading" variant="section" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {placeLine(title, record.summary.property)}
          </AppText>
        </Stack>
        {width / fontScale < NARROW_SCREEN ? (
          <IconButton tone="onButton" fill="button" {...send} />
        ) : (
          <Button compact title="Send" {...send} />
        )}
        <IconButton
          icon="dots-vertical"
          label="More actions"
          onPress={() => onOpen('menu')}
        />
      </Row>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  header: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  bar: { ...COLUMN, paddingLeft: 12, paddingRight: 2, paddingVertical: 10 },
  titles: { marginHorizontal: 8 },
}));

export default ReportHeader;
