import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, ProgressBar } from '../../components/kit';
import { FILL } from '../../constants/theme';
import { useWorkspace } from '../../hooks/useStores';
import { makeStyles } from '../../utils/theming';
import ReportPhoto from '../common/ReportPhoto';

const MARKS = { uploaded: 'check', failed: 'exclamation-thick' };

const UploadTile = ({ reportId, photo: { id, uploadState }, number }) => {
  const styles = useStyles();
  const share = useStore(
    useWorkspace().generation,
    progress => progress[id] ?? 0,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Photo ${number}: ${uploadState}`}
      style={FILL}
    >
      <ReportPhoto reportId={reportId} photoId={id} />
      {uploadState !== 'uploaded' && (
        <View style={styles.veil}>
          {uploadState === 'pending' && <ProgressBar share={share} />}
        </View>
      )}
      {uploadState !== 'pending' && (
        <View style={[styles.mark, styles[uploadState]]}>
          <Icon name={MARKS[uploadState]} tone="card" size={14} />
        </View>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  veil: {
    ...FILL,
    justifyContent: 'flex-end',
    padding: 8,
    backgroundColor: colors.scrim,
  },
  mark: {
    position: 'absolute',
    right: 4,
    bottom: 4,
    padding: 3,
    borderRadius: 10,
  },
  uploaded: { backgroundColor: colors.good },
  failed: { backgroundColor: colors.danger },
}));

export default memo(UploadTile);
