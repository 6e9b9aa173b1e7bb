import { View } from 'react-native';

import { Cell } from './Cell';
import { RADIUS, TYPOGRAPHY } from '../../../../shared/styles';
import { getMaxTextWidth } from '../../utils/metrics';

const CHIP_HEIGHT = 28;
const CHIP_INSET = 18;

/** A `name = value` chip, as wide as its longest value. Outside its scope only the name shows. */
export function ScalarValue({ slot, state, previousState, width, fontScale }) {
  const formatAssignment = (value) => `${slot.name} = ${value}`;
  const textWidth = getMaxTextWidth(slot.values.map(formatAssignment), TYPOGRAPHY.codeSmall);
  const isInScope = state.value !== undefined;
  const text = isInScope ? formatAssignment(state.value) : slot.name;
  const status = state.value === previousState.value ? 'unchanged' : 'changed';

  return (
    <View aria-hidden={!isInScope}>
      <Cell
        text={text}
        status={isInScope ? status : 'empty'}
        width={Math.min(width, (textWidth + CHIP_INSET) * fontScale)}
        minHeight={CHIP_HEIGHT}
        borderRadius={RADIUS.pill}
        font={TYPOGRAPHY.codeSmall}
      />
    </View>
  );
}
