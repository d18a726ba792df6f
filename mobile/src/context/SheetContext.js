import { createContext, use } from 'react';

export const SheetContext = createContext(null);

/**
 * Returns `openSheet(Component, props)`. The component receives `props` and `onClose(result)`, and
 * the returned promise resolves to that result, or to undefined when the sheet is dismissed.
 */
export function useOpenSheet() {
  return use(SheetContext);
}
