import { MAX_PHOTOS, RECOMMENDED_PHOTOS } from '@gablewise/core/limits';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Button,
  EmptyState,
  Row,
  Stack,
  Touchable,
} from '../../components/kit';
import BlackScreen from '../../components/layout/BlackScreen';
import { useAction } from '../../hooks/useAction';
import { usePreparingCount } from '../../hooks/usePhotoSources';
import { useRecord } from '../../hooks/useReport';
import { useWorkspace } from '../../hooks/useStores';
import { makeStyles } from '../../utils/theming';
import { showToast } from '../../utils/toast';
import ReportPhoto from '../common/ReportPhoto';

const NOT_SAVED = 'That photo was not saved';

const CameraScreen = ({ navigation, route }) => {
  const { id } = route.params;
  const styles = useStyles();
  const { services, drafts } = useWorkspace();
  const { CameraView } = services;
  const camera = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [fault, setFault] = useState(null);
  const photos = useRecord(id)?.draft?.photos ?? [];
  const count = photos.length + usePreparingCount(id);

  // The shutter is free again while the last shot is still being saved.
  const [shoot, isShooting] = useAction(NOT_SAVED, async () => {
    const picture = await camera.current.capture();
    drafts
      .addPhotos(id, [picture])
      .then(
        failed =>
          failed &&
          showToast('error', NOT_SAVED, 'Check that there is free space.'),
      );
  });
  const canShoot = isReady && !fault && !isShooting && count < MAX_PHOTOS;

  const footer = (
    <>
      <AppText tone="muted" align="center">
        {count < MAX_PHOTOS
          ? 'Stand in a corner to fit the whole room in.'
          : `That is the limit of ${MAX_PHOTOS} photos.`}
      </AppText>
      <Row>
        <Stack grow>
          {photos.length > 0 && (
            <ReportPhoto
              reportId={id}
              photoId={photos.at(-1).id}
              label="The latest photo"
              style={styles.latest}
            />
          )}
        </Stack>
        <Touchable
          label="Take photo"
          isRepeatable
          disabled={!canShoot}
          style={[styles.shutter, !canShoot && styles.resting]}
          onPress={shoot}
        >
          <View style={styles.shutterFace} />
        </Touchable>
        <Stack grow align="flex-end">
          <Button compact title="Done" onPress={() => navigation.goBack()} />
        </Stack>
      </Row>
    </>
  );

  return (
    <BlackScreen
      title={`${count} / ${RECOMMENDED_PHOTOS} recommended`}
      footer={footer}
    >
      {fault ? (
        <EmptyState
          icon="camera-off-outline"
          title="No camera"
          message={fault}
        />
      ) : (
        <CameraView
          ref={camera}
          style={styles.preview}
          onReady={() => setIsReady(true)}
          onError={setFault}
        />
      )}
    </BlackScreen>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  preview: { flex: 1 },
  latest: { width: 56, height: 56, borderRadius: 12 },
  shutter: {
    padding: 4,
    borderWidth: 4,
    borderRadius: 99,
    borderColor: colors.white,
  },
  shutterFace: {
    width: 60,
    height: 60,
    borderRadius: 30,
    backgroundColor: colors.white,
  },
  resting: { opacity: 0.4 },
}));

export default CameraScreen;
