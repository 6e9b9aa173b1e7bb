import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import { DayHeader } from './DayHeader';
import { ProblemRow } from './ProblemRow';
import { Button, EmptyState, useTabBarClearance } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { GUTTER } from '../../../shared/styles';
import { PROBLEMS } from '../services/problemCatalog';
import { buildListItems } from '../utils/problemList';

// Half of the default, because a filter change re-renders every mounted row.
const DRAW_DISTANCE = 125;

/**
 * The problems that match `difficulty` and `status`, grouped by day and opened at `initialDay`. A
 * null filter matches all.
 */
export function ProblemList({ ref, initialDay, progressById, difficulty, status, onClearFilters }) {
  const paddingBottom = useTabBarClearance();
  const today = useToday();
  const items = useMemo(
    () => buildListItems(PROBLEMS, progressById, { difficulty, status }, today),
    [progressById, difficulty, status, today],
  );

  const initialIndex = items.findIndex(
    ({ type, props }) => type === 'day' && props.day === initialDay,
  );

  if (items.length === 0) {
    return (
      <EmptyState
        icon="funnel-outline"
        title="No problems match"
        message="Try another difficulty or status."
        style={{ paddingBottom }}
      >
        <Button label="Clear filters" variant="secondary" onPress={onClearFilters} />
      </EmptyState>
    );
  }

  return (
    <FlashList
      ref={ref}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      drawDistance={DRAW_DISTANCE}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}

function renderItem({ item }) {
  return item.type === 'day' ? <DayHeader {...item.props} /> : <ProblemRow {...item.props} />;
}

function getItemKey(item) {
  return item.key;
}

function getItemType(item) {
  return item.type;
}
