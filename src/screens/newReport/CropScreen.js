import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import Segmented from '../../components/forms/Segmented';
import { AppText, Button, Measured } from '../../components/kit';
import BlackScreen from '../../components/layout/BlackScreen';
import CropFrame from '../../components/photos/CropFrame';
import { useAction } from '../../hooks/useAction';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useWorkspace } from '../../hooks/useStores';
import { centeredCrop, wholeOf } from '../../utils/photoGeometry';

const SHAPES = {
  whole: 'Whole',
  square: 'Square',
  classic: '4:3',
  wide: '16:9',
};
const ASPECTS = { square: 1, classic: 4 / 3, wide: 16 / 9 };

const CropScreen = ({ navigation, route }) => {
  const { id } = route.params;
  const { drafts } = useWorkspace();
  const photo = {
    ...route.params.photo,
    uri: usePhotoUri(id, route.params.photo.id),
  };
  const [{ crop, shape }, setFrame] = useState({
    crop: wholeOf(photo),
    shape: 'whole',
  });

  const chooseShape = chosen =>
    setFrame({
      shape: chosen,
      crop: ASPECTS[chosen]
        ? centeredCrop(photo, ASPECTS[chosen])
        : wholeOf(photo),
    });

  const [save, isSaving] = useAction(
    'The photo could not be cropped',
    async () => {
      if (!shallow(crop, wholeOf(photo)))
        await drafts.cropPhoto(id, photo, crop);
      if (navigation.isFocused()) navigation.goBack();
    },
  );

  return (
    <BlackScreen
      title="Crop photo"
      aside={
        <AppText
          variant="caption"
          tone="muted"
        >{`${crop.width} × ${crop.height}`}</AppText>
      }
      footer={
        <>
          <Segmented
            label="Shape"
            options={SHAPES}
            value={shape}
            onChange={chooseShape}
          />
          <Button
            icon="check"
            title="Save crop"
            disabled={!photo.uri}
            isBusy={isSaving}
            onPress={save}
          />
        </>
      }
    >
      <Measured style={styles.area}>
        {area => (
          <CropFrame
            photo={photo}
            area={area}
            crop={crop}
            onChange={dragged => setFrame({ crop: dragged, shape: null })}
          />
        )}
      </Measured>
    </BlackScreen>
  );
};

const styles = StyleSheet.create({ area: { flex: 1, marginHorizontal: 8 } });

export default CropScreen;
