import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, EmptyState, ErrorState } from '../../../components/kit';
import PageHeader from '../../../components/layout/PageHeader';
import Screen from '../../../components/layout/Screen';
import { COLUMN } from '../../../constants/theme';
import { useShareLink } from '../../../hooks/useShareLink';
import { useWorkspace } from '../../../hooks/useStores';
import { makeStyles } from '../../../utils/theming';

const PdfPreviewScreen = ({ route }) => {
  const { id } = route.params;
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const {
    services: { PdfView },
    sending,
  } = useWorkspace();
  const [shareLink, isSharing] = useShareLink(id);
  const [attempt, setAttempt] = useState(0);
  const [{ uri, message }, setPreview] = useState({});

  useEffect(() => {
    setPreview({});
    const download = sending.downloadPreview(id);
    download.then(setPreview, setPreview);
    return () => {
      download.then(({ discard }) => discard()).catch(() => {});
    };
  }, [sending, id, attempt]);

  return (
    <Screen>
      <PageHeader isSlim title="PDF preview" />
      {message && (
        <ErrorState
          title="The PDF could not be opened"
          message={message}
          onRetry={() => setAttempt(attempt + 1)}
        />
      )}
      {!uri && !message && <EmptyState title="Making the PDF" />}
      {uri && (
        <>
          <PdfView
            uri={uri}
            style={styles.pages}
            onError={() =>
              setPreview({ message: 'This phone could not show it.' })
            }
          />
          <View style={[styles.footer, { marginBottom: bottom }]}>
            <Button
              icon="share-variant-outline"
              title="Share link"
              isBusy={isSharing}
              onPress={shareLink}
            />
          </View>
        </>
      )}
    </Screen>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  pages: { flex: 1, backgroundColor: colors.page },
  footer: { ...COLUMN, padding: 16, paddingTop: 10 },
}));

export default PdfPreviewScreen;
