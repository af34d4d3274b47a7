import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Chip, Row, Touchable } from '../../../src/components/kit';
import Sheet from '../../../src/components/overlays/Sheet';
import Photo from '../../../src/components/photos/Photo';
import TileGrid from '../../../src/components/photos/TileGrid';
import { FILL } from '../../../src/constants/theme';
import { ask } from '../../prompts/PromptHost';
import { toPicture } from './imageEditor';
import { ROLL } from './roll';

const ONE_HOUSE = ROLL.slice(0, 9);

const GalleryPrompt = ({ title, onAnswer, onClose }) => {
  const [chosen, setChosen] = useState([]);
  const toggle = room =>
    setChosen(
      chosen.includes(room)
        ? chosen.filter(other => other !== room)
        : [...chosen, room],
    );
  const rooms = chosen.length > 0 ? chosen : ONE_HOUSE;

  const chooseFiles = () => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: true,
      onchange: () => onAnswer([...input.files]),
    });
    input.click();
  };

  return (
    <Sheet
      title={title}
      subtitle="Pick drawn rooms, or use your own photos"
      onClose={onClose}
    >
      <Row gap={10} wrap>
        <Button
          compact
          grow
          kind="tinted"
          title="Your own files"
          onPress={chooseFiles}
        />
        <Button
          compact
          grow
          title={
            chosen.length > 0 ? `Add ${chosen.length}` : 'Add a whole house'
          }
          onPress={() => onAnswer(rooms.map(room => room.blob))}
        />
      </Row>
      <TileGrid columns={3}>
        {ROLL.map(room => (
          <Touchable
            key={room.name}
            role="checkbox"
            label={room.name}
            aria-checked={chosen.includes(room)}
            style={styles.tile}
            onPress={() => toggle(room)}
          >
            <Photo uri={room.uri} style={FILL} />
            {chosen.includes(room) && (
              <Chip
                tone="good"
                icon="check"
                title={String(chosen.indexOf(room) + 1)}
              />
            )}
          </Touchable>
        ))}
      </TileGrid>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  tile: {
    ...FILL,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: 6,
  },
});

export const gallery = {
  pick: async limit => {
    const blobs = (await ask('Gallery', GalleryPrompt)) ?? [];
    const results = await Promise.allSettled(
      blobs.slice(0, limit).map(toPicture),
    );
    const photos = results.map(result => result.value).filter(Boolean);
    return { photos, unreadable: results.length - photos.length };
  },
};
