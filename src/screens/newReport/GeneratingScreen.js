import { useEffect } from 'react';
import {
  AppText,
  Banner,
  Button,
  Card,
  Divider,
  Icon,
  Row,
  SectionTitle,
  Spinner,
} from '../../components/kit';
import Page from '../../components/layout/Page';
import TileGrid from '../../components/photos/TileGrid';
import { useIsOnline, useWorkspace } from '../../hooks/useStores';
import OfflineBanner from '../common/OfflineBanner';
import { showAboveList } from '../common/openReport';
import GeneratingRing from './GeneratingRing';
import StepHeader from './StepHeader';
import UploadTile from './UploadTile';
import { useDraftRecord } from './useDraftRecord';

const GeneratingScreen = ({ navigation, route }) => {
  const { id } = route.params;
  const { generation, drafts } = useWorkspace();
  const record = useDraftRecord(id);
  const isOnline = useIsOnline();

  useEffect(() => generation.watch(id), [generation, id]);
  // It may have finished between the tap and this screen.
  useEffect(() => {
    if (!drafts.get(id)) showAboveList(navigation, id, ['Report']);
  }, [drafts, navigation, id]);
  if (!record?.draft) return null;

  const { status, photos, errorMessage } = record.draft;
  const hasFailed = status === 'failed';
  const isAnalyzing = status === 'analyzing';
  const allUploaded = photos.every(photo => photo.uploadState === 'uploaded');

  const recovery = (
    <Row gap={10} wrap>
      <Button
        grow
        kind="outline"
        title="Edit photos"
        onPress={() => showAboveList(navigation, id, ['Address', 'Photos'])}
      />
      <Button
        grow
        icon="refresh"
        title="Retry"
        disabled={!isOnline}
        onPress={() => generation.start(id)}
      />
    </Row>
  );

  return (
    <Page
      header={
        <StepHeader
          step={3}
          title={hasFailed ? 'Report failed' : 'Generating your report'}
          record={record}
        />
      }
      footer={hasFailed && recovery}
    >
      <GeneratingRing status={status} photos={photos} />
      {hasFailed && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message={errorMessage}
        />
      )}
      <OfflineBanner
        message={
          hasFailed
            ? 'Retry needs a connection.'
            : 'This goes on when you reconnect.'
        }
      />
      <Card>
        <SectionTitle
          icon={allUploaded ? 'cloud-check-outline' : 'cloud-upload-outline'}
          title={allUploaded ? 'Photos uploaded' : 'Uploading photos'}
        />
        <TileGrid columns={photos.length > 12 ? 5 : 4}>
          {photos.map((photo, index) => (
            <UploadTile
              key={photo.id}
              reportId={id}
              photo={photo}
              number={index + 1}
            />
          ))}
        </TileGrid>
        <Divider />
        <Row>
          <Icon
            name="home-search-outline"
            tone={isAnalyzing ? 'accent' : 'muted'}
          />
          <AppText variant="label" tone={isAnalyzing ? 'text' : 'muted'} grow>
            Analyzing the property
          </AppText>
          {isAnalyzing && <Spinner />}
          {hasFailed && allUploaded && (
            <Icon name="alert-circle" tone="danger" />
          )}
        </Row>
      </Card>
      <AppText variant="caption" tone="muted" align="center">
        {hasFailed
          ? 'Your address and photos are kept.'
          : 'You can leave this screen. Your report is kept.'}
      </AppText>
    </Page>
  );
};

export default GeneratingScreen;
