import { useLocalSearchParams, useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';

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

  function applyFilters(changes) {
    setFilters({ difficulty, status, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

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
        onChange={(value) => applyFilters({ difficulty: value })}
      />
      <FilterChips
        label="Status"
        emptyLabel="Any"
        labelByValue={STATUS_LABELS}
        selectedValue={status}
        onChange={(value) => applyFilters({ status: value })}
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
