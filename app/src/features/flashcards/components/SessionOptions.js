import { router } from 'expo-router';
import { memo } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { DeckPreview } from './DeckPreview';
import { Section } from './Section';
import { SessionLengthPicker } from './SessionLengthPicker';
import { Button, Chip, Dock } from '../../../shared/components';
import { updateSettings, useSetting } from '../../../shared/stores/settingsStore';
import { GUTTER, SPACING } from '../../../shared/styles';
import { TOPICS } from '../services/cardCatalog';
import { FEED_ROUTE, getTopicRoute } from '../utils/routes';

/** The session length, the deck that it gives, the topics and the Start button. */
export const SessionOptions = memo(function SessionOptions() {
  const sessionLength = useSetting('sessionLength');

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.content}
      >
        <Section title="Session length">
          <SessionLengthPicker
            selectedLength={sessionLength}
            onChange={(length) => updateSettings({ sessionLength: length })}
          />
          <DeckPreview sessionLength={sessionLength} />
        </Section>
        <Section title="Browse by topic">
          <View style={styles.topics}>
            {TOPICS.map((topic) => (
              <Chip key={topic} label={topic} onPress={() => openRoute(getTopicRoute(topic))} />
            ))}
          </View>
        </Section>
      </ScrollView>
      <Dock>
        <Button label={`Start ${sessionLength} cards`} onPress={() => openRoute(FEED_ROUTE)} />
      </Dock>
    </>
  );
});

function openRoute(route) {
  Keyboard.dismiss();
  router.navigate(route);
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: GUTTER, paddingTop: SPACING.md },
  topics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
