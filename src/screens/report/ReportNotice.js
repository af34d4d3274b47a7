import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Banner, Button } from '../../components/kit';
import { COLUMN } from '../../constants/theme';
import { useOpenReport } from '../../hooks/useOpenReport';
import { useRecord } from '../../hooks/useReport';
import { useShares } from '../../hooks/useShares';
import { isGenerating, restsOn } from '../../utils/reportRecord';
import { resumeDraft } from '../common/openReport';

const draftNotice = record => {
  const { status, errorMessage } = record.draft;
  if (isGenerating(record))
    return {
      icon: 'creation',
      message: 'Analyzing your changes. This is the earlier report.',
    };
  if (status === 'failed')
    return {
      icon: 'alert-circle-outline',
      tone: 'danger',
      message: `This report is unchanged. ${errorMessage}`,
    };
  return {
    icon: 'pencil-outline',
    message: 'Your changes are not in this report yet.',
  };
};

/** The one thing about this report that most needs the user: a send or an edit. */
const ReportNotice = () => {
  const { report, openPanel } = useOpenReport();
  const record = useRecord(report.id);
  const navigation = useNavigation();
  const {
    queued: [waiting],
    newlyFailed: [failed],
  } = useShares(report.id);
  const hasChanges = record?.draft && !restsOn(report, record.draft);
  if (!failed && !waiting && !hasChanges) return null;

  const action = (title, onPress) => (
    <Button compact kind="plain" title={title} onPress={onPress} />
  );
  const seeSends = action('See sends', () => openPanel('send'));
  return (
    <View style={styles.notice}>
      {failed && (
        <Banner
          icon="email-alert-outline"
          tone="danger"
          message={`The send to ${failed.lender.name} failed.`}
        >
          {seeSends}
        </Banner>
      )}
      {!failed && waiting && (
        <Banner
          icon="clock-outline"
          tone="caution"
          message={`Queued for ${waiting.lender.name}.`}
        >
          {seeSends}
        </Banner>
      )}
      {!failed && !waiting && (
        <Banner {...draftNotice(record)}>
          {action(isGenerating(record) ? 'See progress' : 'Continue', () =>
            resumeDraft(navigation, record),
          )}
          {!isGenerating(record) &&
            action('Discard changes', () => openPanel('discard'))}
        </Banner>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { ...COLUMN, paddingHorizontal: 16, paddingTop: 8 },
});

export default ReportNotice;
