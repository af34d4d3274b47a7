import { LINK_DAYS } from '@gablewise/core/limits';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { AppText, Button, ListRow, Row } from '../../../components/kit';
import Sheet from '../../../components/overlays/Sheet';
import { useLenders } from '../../../hooks/useLenders';
import { useShareLink } from '../../../hooks/useShareLink';
import { useShares } from '../../../hooks/useShares';
import { useIsOnline, useWorkspace } from '../../../hooks/useStores';
import LenderRow, { NO_LENDERS } from '../../lenders/LenderRow';
import SendHistory from './SendHistory';

const SendSheet = ({ title, record: { id }, onClose }) => {
  const navigation = useNavigation();
  const { sending } = useWorkspace();
  const lenders = useLenders();
  const { queued } = useShares(id);
  const isOnline = useIsOnline();
  const [shareLink] = useShareLink(id);

  // A second tap can land before the sheet is gone.
  const hasActed = useRef(false);
  const closeAnd = action => {
    if (hasActed.current) return;
    hasActed.current = true;
    onClose();
    action();
  };
  const sendTo = lender => closeAnd(() => sending.send(id, lender));

  return (
    <Sheet
      title={title}
      subtitle={`One tap emails a summary and a PDF link that lasts ${LINK_DAYS} days.`}
      onClose={onClose}
    >
      {lenders.map(lender => (
        <LenderRow
          key={lender.id}
          lender={lender}
          action={
            queued.some(({ lenderId }) => lenderId === lender.id)
              ? 'Send again'
              : 'Send'
          }
          icon="send"
          onPress={() => sendTo(lender)}
        />
      ))}
      {lenders.length === 0 && <AppText>{NO_LENDERS}</AppText>}
      <ListRow
        icon="account-plus-outline"
        title="Add lender"
        tone="link"
        onPress={() => navigation.navigate('LenderEdit')}
      />
      <Row gap={10} wrap>
        <Button
          compact
          grow
          kind="outline"
          icon="file-document-outline"
          title="Preview PDF"
          disabled={!isOnline}
          onPress={() => navigation.navigate('PdfPreview', { id })}
        />
        <Button
          compact
          grow
          kind="outline"
          icon="share-variant-outline"
          title="Share link"
          disabled={!isOnline}
          onPress={() => closeAnd(shareLink)}
        />
      </Row>
      <SendHistory reportId={id} onRetry={sendTo} />
    </Sheet>
  );
};

export default SendSheet;
