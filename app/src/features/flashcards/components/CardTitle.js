import { useWindowDimensions } from 'react-native';

import { HighlightedText } from './HighlightedText';
import { getContentWidth, TYPOGRAPHY } from '../../../shared/styles';
import { getMaxFontSize } from '../utils/titleFit';

/**
 * A card's `title` in the typography `variant`, scaled down until no word has to break.
 * `reservedWidth` is the part of the content column that the title cannot use.
 */
export function CardTitle({ title, variant, reservedWidth, ...textProps }) {
  const { width, fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];
  const lineWidth = getContentWidth(width) - reservedWidth;
  const scale = Math.min(getMaxFontSize(title, lineWidth) / (fontSize * fontScale), 1);

  return (
    <HighlightedText
      text={title}
      variant={variant}
      style={{ fontSize: fontSize * scale, lineHeight: Math.round(lineHeight * scale) }}
      {...textProps}
    />
  );
}
