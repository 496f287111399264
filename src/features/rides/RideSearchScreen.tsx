import { useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RideFilter } from '@/domain/ride/rideList';
import { findNotesExcerpt, MAX_SEARCH_LENGTH } from '@/domain/ride/rideSearch';
import { IconButton } from '@/ui/controls/IconButton';
import { TextField } from '@/ui/controls/TextField';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { navigateBack } from '../common/navigateBack';
import { useRideList } from '../common/rides/rideQueries';
import { parseFilterParameters, type FilterParameters } from './parseFilterParameters';
import { RideFilterChips } from './RideFilterChips';
import { RideList } from './RideList';
import { formatRideListTotals, useRideListTotals } from './rideListTotals';

/** Searches and filters the rides. The route's parameters are the initial filter. */
export function RideSearchScreen(): ReactNode {
  const initialFilter = parseFilterParameters(useLocalSearchParams<FilterParameters>());
  return <RideSearch key={JSON.stringify(initialFilter)} initialFilter={initialFilter} />;
}

function hasCondition(filter: RideFilter): boolean {
  return Object.values(filter).some((value) => value !== undefined && value !== '');
}

function RideSearch({ initialFilter }: { initialFilter: RideFilter }): ReactNode {
  const formatter = useFormatter();
  const insets = useSafeAreaInsets();
  const [filter, setFilter] = useState(initialFilter);
  const listedFilter = useDeferredValue(filter);
  const query = useRideList(listedFilter);
  const totals = useRideListTotals(listedFilter);
  const isOpenedToSearch = !hasCondition(initialFilter);

  function changeSearchText(searchText: string): void {
    setFilter({ ...filter, searchText });
  }

  const header = (
    <>
      <NavigationBar title={isOpenedToSearch ? 'Search rides' : 'Rides'} onBack={navigateBack} />
      <TextField
        label="Search notes and names"
        placeholder="Search notes and names"
        isLabelHidden
        icon={Search}
        autoFocus={isOpenedToSearch}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={filter.searchText ?? ''}
        onChangeText={changeSearchText}
        trailing={
          filter.searchText ? (
            <IconButton icon={X} variant="plain" label="Clear search" onPress={() => changeSearchText('')} />
          ) : null
        }
        style={styles.searchField}
      />
    </>
  );
  return (
    <Screen header={header} safeEdges={['top']} isScrollable={false}>
      <RideList
        query={query}
        getExcerpt={(ride) => findNotesExcerpt(ride, listedFilter.searchText ?? '')}
        bottomPadding={insets.bottom}
        header={
          <View style={styles.header}>
            <RideFilterChips filter={filter} onChange={setFilter} />
            {totals && totals.rideCount > 0 && (
              <Text role="status" aria-live="polite" variant="secondary" color="textSecondary">
                {formatRideListTotals(totals, formatter)}
              </Text>
            )}
          </View>
        }
        emptyState={
          <EmptyState
            illustration="nothingFound"
            title="Nothing found"
            message="No ride matches. Try another word, or fewer filters."
            action={
              hasCondition(filter) ? { label: 'Show all rides', onPress: () => setFilter({}) } : undefined
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
