import { countOf } from '@gablewise/core/format';
import { photosByRoom } from '@gablewise/core/photosByRoom';
import { describeSource } from '@gablewise/core/sourceText';
import { StyleSheet } from 'react-native';
import { AppText, Card, Row, SectionTitle, Stack } from '../../components/kit';
import { Headline, SourceNote, TabPage } from '../../components/report';
import { useOpenReport } from '../../hooks/useOpenReport';
import PhotoLink from './PhotoLink';

const WORST_FIRST = ['concern', 'check', 'strength'];

const PhotosTab = () => {
  const {
    photos,
    keyMetrics: { findings },
    sources,
  } = useOpenReport().report;
  const worstFindingOf = photoId =>
    WORST_FIRST.find(kind =>
      findings.some(
        finding => finding.photoId === photoId && finding.kind === kind,
      ),
    );

  // A room with one photo takes half a row, so that two of them share it.
  const renderRoom = ({ title, photos: ofRoom }) => (
    <Stack key={title} style={ofRoom.length > 1 ? styles.whole : styles.half}>
      <Stack style={styles.title}>
        <SectionTitle title={title} />
      </Stack>
      <Row gap={0} wrap>
        {ofRoom.map(({ id }) => (
          <Stack
            key={id}
            style={[
              styles.cell,
              ofRoom.length > 1 ? styles.half : styles.whole,
            ]}
          >
            <PhotoLink
              photoId={id}
              finding={worstFindingOf(id)}
              style={styles.photo}
            />
          </Stack>
        ))}
      </Row>
    </Stack>
  );

  return (
    <TabPage>
      <Card gap={4}>
        <Headline
          label="This report rests on"
          figure={countOf(photos.length, 'photo')}
          tone="text"
        />
        <AppText tone="muted">
          Tap one to zoom in and read what was found.
        </AppText>
      </Card>
      <Row gap={0} align="flex-start" wrap style={styles.rooms}>
        {photosByRoom(photos).map(renderRoom)}
      </Row>
      <SourceNote
        text={`Rooms and findings: ${describeSource(sources.photos)}`}
      />
    </TabPage>
  );
};

const styles = StyleSheet.create({
  rooms: { marginHorizontal: -5, marginTop: -6 },
  whole: { width: '100%' },
  half: { width: '50%' },
  title: { paddingHorizontal: 5, paddingTop: 10 },
  cell: { padding: 5 },
  photo: {
    aspectRatio: 4 / 3,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: 8,
    overflow: 'hidden',
    borderRadius: 14,
  },
});

export default PhotosTab;
