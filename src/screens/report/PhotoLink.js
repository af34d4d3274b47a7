import { FINDING_LABELS, ROOM_LABELS } from '@gablewise/core/labels';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/kit';
import { FindingChip } from '../../components/report';
import { useOpenReport } from '../../hooks/useOpenReport';
import ReportPhoto from '../common/ReportPhoto';

/** A photo of the open report that leads to the viewer. */
const PhotoLink = ({ photoId, style = styles.thumbnail, finding }) => {
  const navigation = useNavigation();
  const { id, photos } = useOpenReport().report;
  const { room, order } = photos.find(photo => photo.id === photoId);
  return (
    <Touchable
      label={`Open photo ${order + 1}: ${ROOM_LABELS[room]}${finding ? `, ${FINDING_LABELS[finding]}` : ''}`}
      style={style}
      onPress={() => navigation.navigate('PhotoViewer', { id, photoId })}
    >
      <ReportPhoto reportId={id} photoId={photoId} />
      {finding && <FindingChip kind={finding} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  thumbnail: { width: 60, height: 60, overflow: 'hidden', borderRadius: 12 },
});

export default PhotoLink;
