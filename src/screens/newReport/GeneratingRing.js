import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { AppText, Icon, Ring, Stack } from '../../components/kit';
import { useWorkspace } from '../../hooks/useStores';

// The model reports no progress, so its arc turns instead of growing.
const STAGES = {
  analyzing: { icon: 'creation', caption: 'Reading the photos', share: 0.3 },
  failed: {
    icon: 'alert-outline',
    caption: 'Stopped',
    share: 1,
    tone: 'danger',
  },
};

const GeneratingRing = ({ status, photos }) => {
  const waiting = photos.filter(photo => photo.uploadState !== 'uploaded');
  const uploaded = photos.length - waiting.length;
  const underway = useStore(useWorkspace().generation, progress =>
    waiting.reduce((sum, { id }) => sum + (progress[id] ?? 0), 0),
  );
  const {
    icon,
    tone,
    caption = 'photos uploaded',
    share = (uploaded + underway) / photos.length,
  } = STAGES[status] ?? {};

  const degrees = useSharedValue(0);
  useEffect(() => {
    degrees.set(
      status === 'analyzing'
        ? withRepeat(
            withTiming(360, { duration: 1400, easing: Easing.linear }),
            -1,
          )
        : 0,
    );
  }, [degrees, status]);
  const turning = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  return (
    <Stack align="center" style={styles.space}>
      <Ring
        accessible
        size={172}
        thickness={10}
        share={share}
        tone={tone}
        arcStyle={turning}
      >
        {icon ? (
          <Icon name={icon} tone={tone} size={44} />
        ) : (
          <AppText
            variant="hero"
            allowFontScaling={false}
          >{`${uploaded} of ${photos.length}`}</AppText>
        )}
        <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
          {caption}
        </AppText>
      </Ring>
    </Stack>
  );
};

const styles = StyleSheet.create({ space: { paddingVertical: 12 } });

export default GeneratingRing;
