import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { v4 as uuid } from 'uuid';
import SearchField from '../../components/forms/SearchField';
import { Button, EmptyState, IconButton } from '../../components/kit';
import Screen from '../../components/layout/Screen';
import { COLUMN } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useReportList } from '../../hooks/useReportList';
import { useWorkspace } from '../../hooks/useStores';
import { makeStyles } from '../../utils/theming';
import OfflineBanner from '../common/OfflineBanner';
import ReportCard from './ReportCard';
import ReportsHeader from './ReportsHeader';

const renderCard = ({ item }) => <ReportCard record={item} />;

const ReportsScreen = ({ navigation }) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { sync } = useWorkspace();
  const [query, setQuery] = useState('');
  const [sortBy, setSortBy] = useState('date');
  const { all, matches, isRestoring } = useReportList(query, sortBy);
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
    if (isRestoring) return <EmptyState title="Looking for your reports" />;
    return (
      <EmptyState
        icon="home-plus-outline"
        title="No reports yet"
        message="Start with an address and five photos to see what a home is worth."
      >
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
  add: { position: 'absolute', right: 20, boxShadow: shadows.glow },
}));

export default ReportsScreen;
