export { createStyleHook } from './createStyleHook';
export { motion, radii, shadows, sizes, spacing, textStyles } from './metrics';
export { palettes } from './palettes';
