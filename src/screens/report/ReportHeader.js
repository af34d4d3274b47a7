import { fullAddress, localityLine } from '@gablewise/core/property';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, IconButton, Row, Stack } from '../../components/kit';
import Overlay from '../../components/overlays/Overlay';
import { COLUMN } from '../../constants/theme';
import { titleOf } from '../../utils/reportRecord';
import { makeStyles } from '../../utils/theming';
import DeleteReportDialog from './DeleteReportDialog';
import DiscardChangesDialog from './DiscardChangesDialog';
import RenameDialog from './RenameDialog';
import ReportMenu from './ReportMenu';
import ReportNotice from './ReportNotice';
import SendSheet from './sending/SendSheet';

const PANELS = {
  menu: ['Report actions', ReportMenu],
  send: ['Send to lender', SendSheet],
  rename: ['Rename report', RenameDialog],
  delete: ['Delete this report?', DeleteReportDialog],
  discard: ['Discard your changes?', DiscardChangesDialog],
};

const ReportHeader = ({ record }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  // A panel hides under a screen that it opened, and is there again on return.
  const isFocused = useIsFocused();
  const [panel, setPanel] = useState(null);
  const [title, Panel] = PANELS[panel] ?? [];
  const close = () => setPanel(null);
  const describePlace = record.edits.title ? fullAddress : localityLine;

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Row gap={0} style={styles.bar}>
        <IconButton
          icon="arrow-left"
          label="Back"
          fill="page"
          size={40}
          onPress={() => navigation.goBack()}
        />
        <Stack grow style={styles.titles}>
          <AppText role="heading" variant="section" numberOfLines={1}>
            {titleOf(record)}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {describePlace(record.summary.property)}
          </AppText>
        </Stack>
        <Button
          compact
          icon="send"
          title="Send"
          label="Send to lender"
          onPress={() => setPanel('send')}
        />
        <IconButton
          icon="dots-vertical"
          label="More actions"
          onPress={() => setPanel('menu')}
        />
      </Row>
      <ReportNotice record={record} onOpen={setPanel} />
      {Panel && isFocused && (
        <Overlay label={title} onClose={close}>
          <Panel
            title={title}
            record={record}
            onOpen={setPanel}
            onClose={close}
          />
        </Overlay>
      )}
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
