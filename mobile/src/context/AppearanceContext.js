import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';

import { palettes } from '../theme/palettes';
import { useServices } from './ServicesContext';

const STORAGE_KEY = 'appearance';
const DEFAULT_SETTING = 'dark';

const AppearanceContext = createContext(null);

/** Holds the device's appearance setting: 'dark', 'light' or 'system'. */
export function AppearanceProvider({ children }) {
  const { keyValueStorage } = useServices();
  const systemMode = useColorScheme() === 'light' ? 'light' : 'dark';
  const [setting, setSetting] = useState(null);

  useEffect(() => {
    keyValueStorage.getItem(STORAGE_KEY).then(
      (storedSetting) => setSetting(storedSetting ?? DEFAULT_SETTING),
      () => setSetting(DEFAULT_SETTING),
    );
  }, [keyValueStorage]);

  const appearance = useMemo(() => {
    const mode = setting === 'system' ? systemMode : setting;
    const changeSetting = (nextSetting) => {
      setSetting(nextSetting);
      return keyValueStorage.setItem(STORAGE_KEY, nextSetting);
    };
    return { setting, mode, colors: palettes[mode], changeSetting };
  }, [keyValueStorage, setting, systemMode]);

  return setting && <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

/** Returns `{ setting, mode, colors, changeSetting }`. */
export function useAppearance() {
  return use(AppearanceContext);
}

/** Draws its children in one palette, whatever the setting. */
export function FixedAppearance({ mode, children }) {
  const appearance = useMemo(() => ({ mode, colors: palettes[mode] }), [mode]);
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}
