import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { GUTTER, SPACING } from '../styles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const REGULAR_TITLE = { variant: 'heading', numberOfLines: 2 };
const NARROW_TITLE = { variant: 'label', numberOfLines: 1 };

/** The header of a pushed screen: a back button, `eyebrow` over `title`, and `children` as actions. */
export const ScreenHeader = memo(function ScreenHeader({ eyebrow, title, children }) {
  const titleProps = useIsNarrowScreen() ? NARROW_TITLE : REGULAR_TITLE;

  return (
    <View style={styles.header}>
      <IconButton label="Back" icon="chevron-back" onPress={() => router.back()} />
      <View style={styles.text}>
        <AppText variant="eyebrow" numberOfLines={2}>
          {eyebrow}
        </AppText>
        {title && (
          <AppText role="heading" {...titleProps}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: SPACING.xs,
    paddingRight: GUTTER,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1, marginRight: SPACING.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
