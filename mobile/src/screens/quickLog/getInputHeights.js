import { sizes } from '../../theme';

/** The status bar, the keyboard and the rest of the sheet, in points. */
const RESERVED_HEIGHT = 540;
const TWO_LINE_HEIGHT = 72;

/** Limits the text input to the space above the keyboard, so that its caret and error stay visible. */
export default function getInputHeights(windowHeight) {
  const availableHeight = Math.max(TWO_LINE_HEIGHT, windowHeight - RESERVED_HEIGHT);
  return {
    minHeight: Math.min(sizes.minMultilineInput, availableHeight),
    maxHeight: Math.min(sizes.maxMultilineInput, availableHeight),
  };
}
