import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from './ProgressRing';
import { AppText, Button } from '../../../shared/components';
import { usePalette } from '../../../shared/context/PaletteContext';
import { RADIUS, SPACING } from '../../../shared/styles';
import { getProgressCardContent } from '../utils/progressCardContent';

/** Home's main card: overall progress and the problem to continue with. */
export function ProgressCard({ planSummary }) {
  const { colors } = usePalette();
  const { eyebrow, title, caption, buttonLabel, route } = getProgressCardContent(planSummary);

  return (
    <LinearGradient
      colors={[colors.ocean, colors.oceanDeep]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={styles.summary}>
        <ProgressRing
          solvedCount={planSummary.solvedCount}
          problemCount={planSummary.problemCount}
        />
        <View style={styles.text}>
          <AppText variant="eyebrow" color="onOceanAccent">
            {eyebrow}
          </AppText>
          <AppText variant="heading" color="onOcean">
            {title}
          </AppText>
          <AppText variant="caption" color="onOceanMuted">
            {caption}
          </AppText>
        </View>
      </View>
      <Button
        label={buttonLabel}
        trailingIcon="arrow-forward"
        onPress={() => router.navigate(route)}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: 18, borderRadius: RADIUS.sheet },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: 2 },
});
