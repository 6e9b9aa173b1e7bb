import { FlashList } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useMemo, useRef } from 'react';

import { DayHeader } from './DayHeader';
import { ProblemRow } from './ProblemRow';
import { Button, EmptyState, useTabBarClearance } from '../../../shared/components';
import { GUTTER } from '../../../shared/styles';
import { PROBLEMS } from '../services/problemCatalog';
import { buildListItems } from '../utils/problemList';

/** The problems that match `difficulty` and `status`, grouped by day. A null filter matches all. */
export function ProblemList({ progressById, difficulty, status, onClearFilters }) {
  const listRef = useRef(null);
  const paddingBottom = useTabBarClearance();
  const items = useMemo(
    () => buildListItems(PROBLEMS, progressById, { difficulty, status }),
    [progressById, difficulty, status],
  );

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [difficulty, status]);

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
      ref={listRef}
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
