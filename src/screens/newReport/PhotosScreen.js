import { countOf } from '@gablewise/core/format';
import {
  MAX_PHOTOS,
  MIN_PHOTOS,
  RECOMMENDED_PHOTOS,
} from '@gablewise/core/limits';
import {
  AppText,
  Banner,
  Button,
  ProgressBar,
  Row,
  Stack,
} from '../../components/kit';
import Page from '../../components/layout/Page';
import {
  usePhotoSources,
  usePreparingCount,
} from '../../hooks/usePhotoSources';
import { useRecord } from '../../hooks/useReport';
import { useIsOnline, useWorkspace } from '../../hooks/useStores';
import OfflineBanner from '../common/OfflineBanner';
import { showAboveList } from '../common/openReport';
import DraftPhotoGrid from './DraftPhotoGrid';
import StepHeader from './StepHeader';

const DENIALS = {
  camera: {
    icon: 'camera-off-outline',
    title: 'Camera access is off',
    message: 'Allow it in Settings, or add photos from the gallery.',
  },
  gallery: {
    icon: 'image-off-outline',
    title: 'Photo access is off',
    message: 'Allow it in Settings, or use the camera.',
  },
};

const hintFor = count => {
  if (count === 0)
    return `Add at least ${MIN_PHOTOS} photos. Start with the front, kitchen, living room, a bedroom and a bathroom.`;
  if (count < MIN_PHOTOS)
    return `Add ${countOf(MIN_PHOTOS - count, 'more photo')} to generate a report.`;
  if (count < RECOMMENDED_PHOTOS)
    return 'Add more photos for a better report: the roof, basement, furnace and yard help most.';
  return count < MAX_PHOTOS
    ? null
    : `That is the limit of ${MAX_PHOTOS} photos. Remove one to add another.`;
};

const PhotosScreen = ({ navigation, route }) => {
  const { id } = route.params;
  const { generation } = useWorkspace();
  const record = useRecord(id);
  const isOnline = useIsOnline();
  const preparing = usePreparingCount(id);
  const sources = usePhotoSources(id, () =>
    navigation.navigate('Camera', { id }),
  );
  if (!record?.draft) return null;

  const { photos } = record.draft;
  const isFull = photos.length + preparing >= MAX_PHOTOS;
  const hint = hintFor(photos.length);

  const generate = () => {
    generation.start(id);
    showAboveList(navigation, id, ['Generating']);
  };

  return (
    <Page
      header={<StepHeader step={2} title="Add photos" record={record} />}
      footer={
        <>
          <OfflineBanner message="Your draft is saved; generating needs a connection." />
          <Button
            icon="creation"
            title="Generate"
            disabled={photos.length < MIN_PHOTOS || preparing > 0 || !isOnline}
            onPress={generate}
          />
        </>
      }
    >
      <Row gap={10} wrap>
        <Button
          grow
          kind="tinted"
          icon="camera-outline"
          title="Camera"
          disabled={isFull}
          onPress={sources.openCamera}
        />
        <Button
          grow
          kind="tinted"
          icon="image-multiple-outline"
          title="Gallery"
          disabled={isFull}
          isBusy={sources.isPicking}
          onPress={sources.openGallery}
        />
      </Row>
      {sources.denied && (
        <Banner tone="caution" {...DENIALS[sources.denied]}>
          <Button
            compact
            kind="plain"
            title="Open Settings"
            onPress={sources.openSettings}
          />
        </Banner>
      )}
      <Stack gap={8}>
        <AppText
          variant="section"
          aria-live="polite"
        >{`${photos.length} / ${RECOMMENDED_PHOTOS} recommended`}</AppText>
        <ProgressBar share={photos.length / RECOMMENDED_PHOTOS} />
      </Stack>
      <DraftPhotoGrid
        id={id}
        photos={photos}
        preparing={preparing}
        onAdd={isFull ? null : sources.openGallery}
      />
      {hint && <Banner icon="lightbulb-on-outline" message={hint} />}
    </Page>
  );
};

export default PhotosScreen;
