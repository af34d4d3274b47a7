import { ROOM_LABELS } from '@gablewise/core/labels';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Measured, Touchable } from '../../../components/kit';
import Pager from '../../../components/photos/Pager';
import ReportPhoto from '../../common/ReportPhoto';

const PhotoHero = ({ report: { id, photos } }) => {
  const navigation = useNavigation();
  const [index, setIndex] = useState(0);
  const counter = `${index + 1} / ${photos.length}`;
  const openViewer = () =>
    navigation.navigate('PhotoViewer', { id, photoId: photos[index].id });
  const renderPhoto = page => (
    <ReportPhoto
      reportId={id}
      photoId={photos[page].id}
      label={ROOM_LABELS[photos[page].room]}
    />
  );

  return (
    <Measured style={styles.hero}>
      {({ width }) => (
        <>
          <Pager
            width={width}
            count={photos.length}
            index={index}
            onChange={setIndex}
            renderPage={renderPhoto}
          />
          <Touchable
            label={`Enlarge photo ${counter}`}
            style={styles.counter}
            onPress={openViewer}
          >
            <Chip tone="white" icon="arrow-expand" title={counter} />
          </Touchable>
        </>
      )}
    </Measured>
  );
};

const styles = StyleSheet.create({
  hero: { aspectRatio: 1.65 },
  counter: { position: 'absolute', top: 0, right: 0, paddingHorizontal: 16 },
});

export default PhotoHero;
