import { countOf } from '@gablewise/core/format';
import { AppText, Button, EmptyState, RuledCard } from '../../components/kit';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import { useLenders } from '../../hooks/useLenders';
import LenderRow, { NO_LENDERS } from './LenderRow';

const LendersScreen = ({ navigation }) => {
  const lenders = useLenders();
  return (
    <Page
      header={
        <PageHeader
          title="Lenders"
          subtitle={
            lenders.length > 0
              ? countOf(lenders.length, 'saved lender')
              : 'The people you send reports to'
          }
        />
      }
      footer={
        <Button
          icon="account-plus-outline"
          title="Add lender"
          onPress={() => navigation.navigate('LenderEdit')}
        />
      }
    >
      {lenders.length === 0 && (
        <EmptyState
          icon="bank-outline"
          title="No lenders yet"
          message={NO_LENDERS}
        />
      )}
      {lenders.map(lender => (
        <RuledCard key={lender.id}>
          <LenderRow
            lender={lender}
            action="Edit"
            icon="pencil-outline"
            onPress={() => navigation.navigate('LenderEdit', { lender })}
          />
          {lender.note ? (
            <AppText variant="caption" tone="muted">
              {lender.note}
            </AppText>
          ) : null}
        </RuledCard>
      ))}
    </Page>
  );
};

export default LendersScreen;
