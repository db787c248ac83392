import {
  listPageItems,
  useGetSettlementQuery,
  useLazyExportSettlementQuery,
  useListSettlementLinesInfiniteQuery,
} from '../../../api';
import {
  Button,
  CardSkeleton,
  EmptyState,
  PaginatedList,
  QueryState,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { formatMonth } from '../months';
import { SettlementLineCard } from './SettlementLineCard';
import { SettlementTotalsCard } from './SettlementTotalsCard';

export function MonthSettlement({ complex, month }) {
  const { sharing } = useServices();
  const { id: complexId, currency } = complex;
  const totalsQuery = useGetSettlementQuery({ complexId, month });
  const linesQuery = useListSettlementLinesInfiniteQuery({ complexId, month });
  const [exportSettlement] = useLazyExportSettlementQuery();
  const [shareCsv, isExporting] = useAsyncAction(async () =>
    sharing.shareFile(await exportSettlement({ complexId, month }).unwrap()),
  );
  const hasLines = listPageItems(linesQuery.currentData).length > 0;
  const refetch = () =>
    Promise.all([totalsQuery.refetch(), linesQuery.refetch()]);
  return (
    <PaginatedList
      query={{ ...linesQuery, refetch }}
      header={
        hasLines ? (
          <QueryState query={totalsQuery} skeleton={<CardSkeleton count={1} />}>
            {totals => (
              <SettlementTotalsCard totals={totals} currency={currency}>
                <Button
                  isCompact
                  requiresNetwork
                  variant="secondary"
                  icon="tray-arrow-up"
                  label="Export as CSV"
                  isLoading={isExporting}
                  onPress={shareCsv}
                />
              </SettlementTotalsCard>
            )}
          </QueryState>
        ) : null
      }
      renderItem={line => (
        <SettlementLineCard line={line} currency={currency} />
      )}
      empty={
        <EmptyState
          icon="bank-outline"
          title={`No payments in ${formatMonth(month)}`}
          message="Payments in the app and at the venue appear here."
        />
      }
    />
  );
}
