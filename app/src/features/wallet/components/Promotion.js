import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FlashcardIllustration } from './FlashcardIllustration';
import { TraceIllustration } from './TraceIllustration';
import { AppText, Logo } from '../../../shared/components';
import { usePalette } from '../../../shared/context/PaletteContext';
import { useIsNarrowScreen } from '../../../shared/hooks/useIsNarrowScreen';
import { GUTTER, RADIUS, SPACING } from '../../../shared/styles';

const PROMOTIONS = [
  {
    featureName: 'Watch it run',
    title: 'See every step of your solution',
    message: 'Solve a problem, then follow its variables line by line.',
    Illustration: TraceIllustration,
  },
  {
    featureName: 'Refresh',
    title: 'Make the tricky parts stick',
    message: 'Flag a Java or Spring Boot card, and it comes back first.',
    Illustration: FlashcardIllustration,
  },
];

/** Promotes the feature at `adIndex`, which wraps around. `elapsedSeconds` drives its picture. */
export function Promotion({ adIndex, elapsedSeconds }) {
  const { colors } = usePalette();
  const isNarrowScreen = useIsNarrowScreen();
  const { featureName, title, message, Illustration } = PROMOTIONS[adIndex % PROMOTIONS.length];

  return (
    <LinearGradient colors={[colors.ocean, colors.oceanDeep]} style={styles.card}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {!isNarrowScreen && <Logo size={64} />}
        <View style={styles.text}>
          <AppText variant="eyebrow" color="onOceanAccent" align="center">
            Refill · {featureName}
          </AppText>
          <AppText role="heading" variant="title" color="onOcean" align="center">
            {title}
          </AppText>
          <AppText color="onOceanMuted" align="center">
            {message}
          </AppText>
        </View>
        <View aria-hidden style={styles.illustration}>
          <Illustration elapsedSeconds={elapsedSeconds} />
        </View>
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginHorizontal: GUTTER,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
  text: { gap: SPACING.sm, maxWidth: 280 },
  illustration: { width: '100%', maxWidth: 300 },
});
