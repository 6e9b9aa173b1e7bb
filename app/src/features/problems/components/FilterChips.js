import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../shared/components';
import { GUTTER, SPACING } from '../../../shared/styles';

/**
 * One chip for each entry of `labelByValue`, after a chip labelled `emptyLabel` whose value is null.
 * A tap calls `onChange({ [filterName]: value })`.
 */
export const FilterChips = memo(function FilterChips({
  filterName,
  label,
  emptyLabel,
  labelByValue,
  selectedValue,
  onChange,
}) {
  const options = [[null, emptyLabel], ...Object.entries(labelByValue)];

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {options.map(([value, optionLabel]) => (
        <Chip
          key={optionLabel}
          role="radio"
          aria-checked={value === selectedValue}
          label={optionLabel}
          variant={value === selectedValue ? 'selected' : 'outlined'}
          onPress={() => onChange({ [filterName]: value })}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
});
