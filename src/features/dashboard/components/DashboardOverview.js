import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import {
  useGetMonthStatisticsQuery,
  useGetRevenueQuery,
  useGetTodayBookingsQuery,
} from '../../../api';
import {
  Card,
  CardSkeleton,
  LinkCard,
  QueryState,
  Row,
  ScreenBody,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
} from '../../../components';
import { radii } from '../../../theme';
import { SetupProgressCard } from '../../ownerVenues/components/SetupProgressCard';
import { formatMonth, getMonth } from '../months';
import { OccupancyCard } from './OccupancyCard';
import { RevenueCard } from './RevenueCard';
import { StatisticTiles } from './StatisticTiles';
import { TodaySection } from './TodaySection';

const SKELETON_BAR_HEIGHTS = [70, 100, 85, 120, 140];
const SKELETON_BOOKING_COUNT = 4;

function DashboardSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="40%" />
        <SkeletonBlock width="60%" height={36} />
        <Row align="flex-end" justify="space-around">
          {SKELETON_BAR_HEIGHTS.map(height => (
            <SkeletonBlock key={height} width={28} height={height} />
          ))}
        </Row>
        <SkeletonBlock height={44} />
      </Card>
      <SkeletonBlock height={62} radius={radii.lg} />
      <SkeletonBlock width="40%" height={20} />
      {Array.from({ length: SKELETON_BOOKING_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={66} radius={radii.lg} />
      ))}
    </Skeleton>
  );
}

export function DashboardOverview({ complex }) {
  const navigation = useNavigation();
  const { id: complexId, currency } = complex;
  const [tappedMonth, setTappedMonth] = useState(null);
  const revenueQuery = useGetRevenueQuery({ complexId });
  const month = tappedMonth ?? getMonth(complex.today);
  const statisticsQuery = useGetMonthStatisticsQuery({ complexId, month });
  const todayQuery = useGetTodayBookingsQuery({ complexId });

  const { refetch: refetchRevenue } = revenueQuery;
  const { refetch: refetchStatistics } = statisticsQuery;
  const { refetch: refetchToday } = todayQuery;
  const refetchAll = useCallback(
    () => Promise.all([refetchRevenue(), refetchStatistics(), refetchToday()]),
    [refetchRevenue, refetchStatistics, refetchToday],
  );
  // The tab stays mounted, and no event announces banner views or a new day.
  useFocusEffect(
    useCallback(() => {
      refetchAll();
    }, [refetchAll]),
  );

  return (
    <ScreenBody onRefresh={refetchAll}>
      <SetupProgressCard complex={complex} />
      <QueryState
        query={{ ...revenueQuery, refetch: refetchAll }}
        skeleton={<DashboardSkeleton />}
      >
        {({ months }) => (
          <>
            <RevenueCard
              months={months}
              currency={currency}
              selectedMonth={month}
              onSelect={setTappedMonth}
            />
            <StatisticTiles statistics={statisticsQuery.currentData} />
            <TodaySection query={todayQuery} currency={currency} />
            <SectionHeader
              title={`Occupancy in ${formatMonth(month)}`}
              icon="view-grid-outline"
            />
            <QueryState
              query={statisticsQuery}
              skeleton={<CardSkeleton count={1} />}
            >
              {({ occupancy }) => <OccupancyCard occupancy={occupancy} />}
            </QueryState>
            <LinkCard
              icon="bullhorn-outline"
              title="Banner campaigns"
              subtitle="Promote a field or a tournament"
              onPress={() => navigation.navigate('Campaigns')}
            />
          </>
        )}
      </QueryState>
    </ScreenBody>
  );
}
