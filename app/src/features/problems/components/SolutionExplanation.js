import { StyleSheet } from 'react-native';

import { NumberedList } from './NumberedList';
import { AppText, Card, Markdown } from '../../../shared/components';
import { SPACING } from '../../../shared/styles';

/** Why the solution of `problem` works, and why each blank has its answer. */
export function SolutionExplanation({ problem: { approach, blanks } }) {
  return (
    <>
      <Card style={styles.card}>
        <AppText role="heading" variant="eyebrow">
          Why it works
        </AppText>
        <Markdown text={approach.concept} />
        <NumberedList items={approach.steps} renderItem={(step) => <Markdown text={step} />} />
      </Card>
      <Card style={styles.card}>
        <AppText role="heading" variant="eyebrow">
          Blank by blank
        </AppText>
        <NumberedList items={blanks} renderItem={renderBlankExplanation} />
      </Card>
    </>
  );
}

function renderBlankExplanation({ answer, explanation }) {
  return (
    <>
      <AppText variant="code" color="success">
        {answer}
      </AppText>
      <Markdown text={explanation} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
