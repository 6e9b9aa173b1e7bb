import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { Icon, IconButton } from '../../../shared/components';
import { usePalette } from '../../../shared/context/PaletteContext';
import { createThemedStyles, FONT_FAMILIES, GUTTER, RADIUS, SPACING } from '../../../shared/styles';
import { CARDS } from '../services/cardCatalog';

const MAX_QUERY_LENGTH = 100;

/** The input for `query`, with a button that clears it. */
export function SearchField({ query, onChange }) {
  const styles = useStyles();
  const { colors, colorScheme } = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name="search" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label="Search cards"
        placeholder={`Search ${CARDS.length} cards`}
        placeholderTextColor={colors.textMuted}
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          color="textMuted"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    marginVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.primaryBorder },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: SPACING.sm,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
    color: colors.heading,
  },
}));
