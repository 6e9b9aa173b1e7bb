import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, IconButton, ProgressBar } from '../../../shared/components';
import { GUTTER, SPACING } from '../../../shared/styles';

/** The Close button and the position in the deck of `sessionStore`, announced when it changes. */
export function FeedHeader({ sessionStore }) {
  const { deck, currentIndex, closeSession } = useStore(sessionStore);
  const position = `${currentIndex + 1} of ${deck.length}`;
  const { title } = deck[currentIndex];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Card ${position}, ${title}`);
  }, [position, title]);

  return (
    <View style={styles.header}>
      <IconButton label="Close" icon="close" onPress={closeSession} />
      <ProgressBar
        label="Session progress"
        value={currentIndex + 1}
        max={deck.length}
        style={styles.progressBar}
      />
      <AppText variant="captionStrong" style={styles.position}>
        {position}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: GUTTER,
  },
  progressBar: { flex: 1, marginLeft: SPACING.xs, marginRight: SPACING.md },
  position: { fontVariant: ['tabular-nums'] },
});
