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

export function ProblemsScreen() {
  const progressById = useProgressOnFocus();
  const { day } = useLocalSearchParams();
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
        key={day}
        ref={listRef}
        initialDay={Number(day)}
        progressById={progressById}
        difficulty={difficulty}
        status={status}
        onClearFilters={() => applyFilters(NO_FILTERS)}
      />
    </Screen>
  );
}
