import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Chip,
  Icon,
  IconButton,
  Spinner,
  Touchable,
} from '../../components/kit';
import TileGrid from '../../components/photos/TileGrid';
import { FILL } from '../../constants/theme';
import { useWorkspace } from '../../hooks/useStores';
import { makeStyles } from '../../utils/theming';
import ReportPhoto from '../common/ReportPhoto';

const ON_PHOTO = { tone: 'white', fill: 'scrim', size: 28 };

const DraftPhoto = memo(({ id, photo, number }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { drafts } = useWorkspace();
  const isCover = number === 1;
  return (
    <>
      <Touchable
        label={isCover ? 'Cover photo' : `Make photo ${number} the cover`}
        disabled={isCover}
        style={styles.photo}
        onPress={() => drafts.makeCover(id, photo)}
      >
        <ReportPhoto reportId={id} photoId={photo.id} />
        {isCover && <Chip title="Cover" />}
      </Touchable>
      <IconButton
        {...ON_PHOTO}
        icon="close"
        label={`Remove photo ${number}`}
        style={styles.remove}
        onPress={() => drafts.removePhoto(id, photo.id)}
      />
      <IconButton
        {...ON_PHOTO}
        icon="crop"
        label={`Crop photo ${number}`}
        style={styles.crop}
        onPress={() => navigation.navigate('Crop', { id, photo })}
      />
    </>
  );
});

const DraftPhotoGrid = ({ id, photos, preparing, onAdd }) => {
  const styles = useStyles();
  return (
    <>
      <TileGrid columns={3}>
        {photos.map((photo, index) => (
          <DraftPhoto key={photo.id} id={id} photo={photo} number={index + 1} />
        ))}
        {Array.from({ length: preparing }, (_, index) => (
          <View key={index} style={styles.preparing}>
            <Spinner />
          </View>
        ))}
        {onAdd && (
          <Touchable
            label="Choose more photos"
            style={styles.add}
            onPress={onAdd}
          >
            <Icon name="plus" size={28} />
          </Touchable>
        )}
      </TileGrid>
      {photos.length > 1 && (
        <AppText variant="caption" tone="muted">
          Tap a photo to make it the cover.
        </AppText>
      )}
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  photo: {
    ...FILL,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    paddingLeft: 4,
    paddingBottom: 7,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingLeft: 8,
    paddingBottom: 8,
  },
  crop: {
    position: 'absolute',
    bottom: 0,
    right: 0,
    paddingLeft: 8,
    paddingTop: 8,
  },
  preparing: {
    ...FILL,
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  add: {
    ...FILL,
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: 12,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
}));

export default DraftPhotoGrid;
