export { createStyleHook } from './createStyleHook';
export {
  MAX_HEADER_FONT_SCALE,
  motion,
  radii,
  shadows,
  sizes,
  spacing,
  textStyles,
} from './metrics';
export { palettes } from './palettes';
