import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import type { RideListItem } from '@/domain/ride/rideList';
import { haveSameYear, haveSameMonth } from '@/domain/time/localDate';
import { Banner } from '@/ui/feedback/Banner';
import { ErrorState } from '@/ui/feedback/ErrorState';
import { LoadingState } from '@/ui/feedback/LoadingState';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { ScreenScrollContext } from '@/ui/layout/ScreenScrollContext';
import { Section } from '@/ui/layout/Section';
import { SPACING } from '@/ui/theme/tokens';

import { useCurrentTimeMs } from '../common/lifecycle/useCurrentTimeMs';
import { useToday } from '../common/lifecycle/useToday';
import { RideRow } from '../common/rides/RideRow';
import { NewestRideCard } from './NewestRideCard';

interface RideListProps {
  query: UseInfiniteQueryResult<RideListItem[]>;
  /** Scrolls with the list, above its rides or its empty state. */
  header?: ReactElement;
  emptyState: ReactElement;
  /** Shows the first ride as a large card. */
  isNewestFeatured?: boolean;
  getExcerpt?: (ride: RideListItem) => string | null;
  bottomPadding: number;
}

/** Rides under month headings. It loads the next page before the end comes into view. */
export function RideList({
  query,
  header,
  emptyState,
  isNewestFeatured = false,
  getExcerpt,
  bottomPadding,
}: RideListProps): ReactNode {
  const { formatDate, formatRelativeDate } = useFormatter();
  const nowMs = useCurrentTimeMs();
  const listRef = useRef<FlatList<RideListItem>>(null);
  useScrollToTop(listRef);
  const handleScroll = useContext(ScreenScrollContext);

  const { data: rides = [], isPending, isError, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const today = useToday();
  const firstRowIndex = isNewestFeatured ? 1 : 0;

  function renderRide({ item: ride, index }: ListRenderItemInfo<RideListItem>): ReactElement {
    if (index < firstRowIndex) {
      return <NewestRideCard ride={ride} dateText={formatRelativeDate(ride.localDate, nowMs)} />;
    }
    const previousRow = index === firstRowIndex ? undefined : rides[index - 1];
    const isMonthStart = !previousRow || !haveSameMonth(ride.localDate, previousRow.localDate);
    const monthStyle = haveSameYear(ride.localDate, today) ? 'month' : 'monthYear';
    return (
      <View style={styles.item}>
        {isMonthStart && <Section label={formatDate(ride.localDate, monthStyle)} />}
        <RideRow
          ride={ride}
          dateText={formatRelativeDate(ride.localDate, nowMs, 'weekdayDay')}
          excerpt={getExcerpt?.(ride)}
        />
      </View>
    );
  }

  function renderEmptyList(): ReactElement {
    if (isError) return <ErrorState title="Your rides didn’t load" onRetry={() => refetch()} />;
    return isPending ? <LoadingState label="Loading your rides" /> : emptyState;
  }

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  const retryAction = {
    label: 'Try again',
    onPress: () => (query.isFetchNextPageError ? fetchNextPage() : refetch()),
  };
  return (
    <FlatList
      ref={listRef}
      aria-label="Ride list"
      data={rides}
      renderItem={renderRide}
      keyExtractor={(ride) => ride.id}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={
        isError && rides.length > 0 ? (
          <Banner tone="error" message="Some rides didn’t load. They are still saved." action={retryAction} />
        ) : null
      }
      onScroll={handleScroll}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  item: { gap: SPACING.md, paddingBottom: SPACING.md },
});
