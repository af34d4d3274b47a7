import { oneLine } from '@gablewise/core/fields';
import { streetLine } from '@gablewise/core/property';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, IconButton, Row } from '../../components/kit';
import PageHeader from '../../components/layout/PageHeader';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import { useWorkspace } from '../../hooks/useStores';
import { makeStyles } from '../../utils/theming';

const STEPS = [1, 2, 3];

const StepHeader = ({ step, title, subtitle, record }) => {
  const styles = useStyles();
  const { drafts } = useWorkspace();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = record?.draft?.form;

  const aside = (
    <>
      <Row gap={5} style={styles.steps}>
        {STEPS.map(each => (
          <View
            key={each}
            style={[
              styles.dot,
              each === step && styles.current,
              each > step && styles.ahead,
            ]}
          />
        ))}
        <AppText
          variant="tag"
          tone="white"
          maxFontSizeMultiplier={1.3}
        >{` Step ${step} of ${STEPS.length}`}</AppText>
      </Row>
      {record && !record.summary && (
        <IconButton
          icon="trash-can-outline"
          label="Delete draft"
          tone="white"
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && (
        <ConfirmDialog
          title="Delete this draft?"
          message="Its address and photos will be removed. This cannot be undone."
          action="Delete"
          onConfirm={() => drafts.discard(record.id)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );

  return (
    <PageHeader
      title={title}
      subtitle={
        subtitle ?? [streetLine(form), form.city].map(oneLine).join(', ')
      }
      aside={aside}
    />
  );
};

const useStyles = makeStyles(({ colors }) => ({
  steps: { paddingHorizontal: 10 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.white },
  current: { width: 26 },
  ahead: { opacity: 0.4 },
}));

export default StepHeader;
