import { useLocalSearchParams, useScrollToTop } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { AppText, Screen, TabHeader } from '../../../shared/components';
import { FilterChips } from '../components/FilterChips';
import { ProblemList } from '../components/ProblemList';
import { useProgressOnFocus } from '../hooks/useProgressOnFocus';
import { PROBLEMS } from '../services/problemCatalog';
import { DIFFICULTY_LABELS, STATUS_LABELS } from '../utils/labels';
import { countSolved } from '../utils/plan';

const NO_FILTERS = { difficulty: null, status: null };

/** The Problems tab. Each new `openedAt` parameter clears the filters and scrolls to `day`. */
export function ProblemsScreen() {
  const { day, openedAt } = useLocalSearchParams();
  return <FilterableProblems key={openedAt} initialDay={Number(day)} />;
}

function FilterableProblems({ initialDay }) {
  const progressById = useProgressOnFocus();
  const [{ difficulty, status }, setFilters] = useState(NO_FILTERS);
  const listRef = useRef(null);

  useScrollToTop(listRef);

  const applyFilters = useCallback((changes) => {
    setFilters((filters) => ({ ...filters, ...changes }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);

  return (
    <Screen>
      <TabHeader title="Problems">
        <AppText variant="caption">
          {countSolved(PROBLEMS, progressById)} of {PROBLEMS.length} solved
        </AppText>
      </TabHeader>
      <FilterChips
        label="Difficulty"
        emptyLabel="All"
        labelByValue={DIFFICULTY_LABELS}
        selectedValue={difficulty}
        filterName="difficulty"
        onChange={applyFilters}
      />
      <FilterChips
        label="Status"
        emptyLabel="Any"
        labelByValue={STATUS_LABELS}
        selectedValue={status}
        filterName="status"
        onChange={applyFilters}
      />
      <ProblemList
        ref={listRef}
        initialDay={initialDay}
        progressById={progressById}
        difficulty={difficulty}
        status={status}
        onClearFilters={() => applyFilters(NO_FILTERS)}
      />
    </Screen>
  );
}
