import { ROOM_LABELS } from '@gablewise/core/labels';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, IconButton, Measured, Row } from '../../components/kit';
import BlackScreen from '../../components/layout/BlackScreen';
import Pager from '../../components/photos/Pager';
import Zoomable, { toggledZoom } from '../../components/photos/Zoomable';
import { FindingChip } from '../../components/report';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { useReport } from '../../hooks/useReport';
import ReportPhoto from '../common/ReportPhoto';

const PhotoViewerScreen = ({ route }) => {
  const { report } = useReport(route.params.id);
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const [zoom, setZoom] = useState(1);
  const photos = report?.photos ?? [];
  const index = photos.findIndex(photo => photo.id === photoId);
  useLeaveWhen(index < 0);
  if (index < 0) return null;

  const findings = report.keyMetrics.findings.filter(
    finding => finding.photoId === photoId,
  );
  const show = page => {
    setZoom(1);
    setPhotoId(photos[page].id);
  };

  const renderPager = ({ width, height }) => (
    <Pager
      width={width}
      count={photos.length}
      index={index}
      isLocked={zoom > 1}
      onChange={show}
      renderPage={page => (
        <Zoomable
          width={width}
          height={height}
          zoom={page === index ? zoom : 1}
          onZoom={setZoom}
        >
          <ReportPhoto
            isWhole
            reportId={report.id}
            photoId={photos[page].id}
            label={`Photo of the ${ROOM_LABELS[photos[page].room].toLowerCase()}`}
          />
        </Zoomable>
      )}
    />
  );

  const footer = (
    <>
      <ScrollView
        tabIndex={0}
        style={styles.findings}
        contentContainerStyle={styles.findingList}
      >
        {findings.map(({ kind, text }, position) => (
          <Row key={position} gap={10} align="flex-start">
            <FindingChip kind={kind} />
            <AppText grow>{text}</AppText>
          </Row>
        ))}
        {findings.length === 0 && (
          <AppText tone="muted" align="center">
            Nothing was noted in this photo.
          </AppText>
        )}
      </ScrollView>
      <Row>
        <IconButton
          icon="chevron-left"
          label="Previous photo"
          isRepeatable
          fill="card"
          disabled={index === 0}
          onPress={() => show(index - 1)}
        />
        <AppText
          variant="label"
          align="center"
          grow
        >{`${index + 1} of ${photos.length}`}</AppText>
        <IconButton
          icon="chevron-right"
          label="Next photo"
          isRepeatable
          fill="card"
          disabled={index === photos.length - 1}
          onPress={() => show(index + 1)}
        />
      </Row>
    </>
  );

  return (
    <BlackScreen
      title={ROOM_LABELS[photos[index].room]}
      aside={
        <IconButton
          icon={zoom > 1 ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={zoom > 1 ? 'Zoom out' : 'Zoom in'}
          onPress={() => setZoom(toggledZoom)}
        />
      }
      footer={footer}
    >
      <Measured style={styles.stage}>{renderPager}</Measured>
    </BlackScreen>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1 },
  findings: { height: 84 },
  findingList: { gap: 10 },
});

export default PhotoViewerScreen;
