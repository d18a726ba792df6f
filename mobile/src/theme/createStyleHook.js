import { StyleSheet } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { palettes } from './palettes';

/** Builds one StyleSheet per palette and returns a hook that picks the current one. */
export function createStyleHook(defineStyles) {
  const stylesByMode = {
    dark: StyleSheet.create(defineStyles(palettes.dark)),
    light: StyleSheet.create(defineStyles(palettes.light)),
  };
  return function useStyles() {
    return stylesByMode[useAppearance().mode];
  };
}
