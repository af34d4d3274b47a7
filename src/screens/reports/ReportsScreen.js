import { formatDate } from '@gablewise/core/format';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { v4 as uuid } from 'uuid';
import SearchField from '../../components/forms/SearchField';
import { AppText, Button, EmptyState, IconButton } from '../../components/kit';
import Screen from '../../components/layout/Screen';
import { COLUMN } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useReportList } from '../../hooks/useReportList';
import { useSetting, useWorkspace } from '../../hooks/useStores';
import { makeStyles } from '../../utils/theming';
import OfflineBanner from '../common/OfflineBanner';
import ReportCard from './ReportCard';
import ReportsHeader from './ReportsHeader';

const NO_REPORTS = {
  icon: 'home-plus-outline',
  title: 'No reports yet',
  message: 'Start with an address and five photos to see what a home is worth.',
};

const NOT_FETCHED = {
  icon: 'cloud-sync-outline',
  title: 'Waiting for a connection',
  message:
    'Any reports that you made earlier will appear here. You can start a new one now.',
};

const renderCard = ({ item }) => <ReportCard record={item} />;

const ReportsScreen = ({ navigation }) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { sync } = useWorkspace();
  const currency = useSetting('currency');
  const rates = useSetting('rates');
  const [query, setQuery] = useState('');
  const [sortBy, setSortBy] = useState('date');
  const { all, matches, hasFetched, hasTried } = useReportList(query, sortBy);
  const [refresh, isRefreshing] = useAction('Could not refresh', async () => {
    const error = await sync.refresh();
    if (error) throw error;
  });

  const startReport = () => {
    setQuery('');
    navigation.navigate('Address', { id: uuid() });
  };

  const renderEmpty = () => {
    if (all.length > 0)
      return (
        <EmptyState
          icon="home-search-outline"
          title="No matching reports"
          message="Try a street, city or postal code."
        />
      );
    if (!hasFetched && !hasTried)
      return <EmptyState title="Looking for your reports" />;
    return (
      <EmptyState {...(hasFetched ? NO_REPORTS : NOT_FETCHED)}>
        <Button icon="plus" title="New report" onPress={startReport} />
      </EmptyState>
    );
  };

  return (
    <Screen>
      <ReportsHeader records={all} sortBy={sortBy} onSort={setSortBy} />
      <View style={styles.search}>
        <SearchField
          label="Search by address"
          value={query}
          onChangeText={setQuery}
        />
        <OfflineBanner message="Saved reports still open." />
      </View>
      <FlatList
        key={sortBy}
        data={matches}
        renderItem={renderCard}
        initialNumToRender={6}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        refreshing={isRefreshing}
        onRefresh={refresh}
        contentContainerStyle={[styles.list, { paddingBottom: bottom + 100 }]}
        ListHeaderComponent={
          all.length > 0 && rates?.rates[currency] ? (
            <AppText
              variant="caption"
              tone="muted"
              style={styles.rates}
            >{`Values in ${currency} are at the rates of ${formatDate(rates.asOf)}.`}</AppText>
          ) : null
        }
        ListEmptyComponent={renderEmpty()}
      />
      {all.length > 0 && (
        <IconButton
          icon="plus"
          label="New report"
          tone="onButton"
          fill="button"
          size={62}
          style={[styles.add, { bottom: bottom + 22 }]}
          onPress={startReport}
        />
      )}
    </Screen>
  );
};

const useStyles = makeStyles(({ shadows }) => ({
  search: {
    ...COLUMN,
    gap: 12,
    marginTop: -25,
    paddingHorizontal: 16,
    paddingBottom: 6,
  },
  list: { ...COLUMN, flexGrow: 1, paddingHorizontal: 16, paddingTop: 12 },
  rates: { marginBottom: 10, marginLeft: 4 },
  add: { position: 'absolute', right: 20, boxShadow: shadows.glow },
}));

export default ReportsScreen;
