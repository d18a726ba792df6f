import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { RESOURCES_BY_REGION } from './supportResources';

const STORAGE_KEY = 'region';

/** One for each mounted card or screen, so that a choice in one reaches the others. */
const listeners = new Set();

/**
 * Returns `{ region, resources, changeRegion }`. The choice is stored outside the vault, so that it
 * also applies signed out. If storage fails, the device's region applies.
 */
export default function useSupportRegion() {
  const { keyValueStorage, getRegionCode } = useServices();
  const [chosenRegion, setChosenRegion] = useState(null);

  useEffect(() => {
    listeners.add(setChosenRegion);
    keyValueStorage.getItem(STORAGE_KEY).then(setChosenRegion, () => {});
    return () => listeners.delete(setChosenRegion);
  }, [keyValueStorage]);

  function changeRegion(nextRegion) {
    listeners.forEach((listener) => listener(nextRegion));
    keyValueStorage.setItem(STORAGE_KEY, nextRegion).catch(() => {});
  }

  const region = [chosenRegion, getRegionCode(), 'other'].find((code) => RESOURCES_BY_REGION[code]);
  return { region, resources: RESOURCES_BY_REGION[region], changeRegion };
}
