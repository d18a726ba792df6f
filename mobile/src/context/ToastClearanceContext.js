import { createContext, use, useEffect, useId, useState } from 'react';

const ClearanceContext = createContext(0);
const SetHeightsContext = createContext(null);

/** Provides the greatest height that `useReserveToastClearance` has reserved. */
export function ToastClearanceProvider({ children }) {
  const [heightsById, setHeightsById] = useState({});
  return (
    <SetHeightsContext value={setHeightsById}>
      <ClearanceContext value={Math.max(0, ...Object.values(heightsById))}>
        {children}
      </ClearanceContext>
    </SetHeightsContext>
  );
}

export const useToastClearance = () => use(ClearanceContext);

/** Keeps toasts `height` points above the bottom inset or the keyboard, while `isActive`. */
export function useReserveToastClearance(height, isActive) {
  const id = useId();
  const setHeightsById = use(SetHeightsContext);
  useEffect(() => {
    if (!isActive) return undefined;
    setHeightsById((heightsById) => ({ ...heightsById, [id]: height }));
    return () => setHeightsById(({ [id]: _height, ...otherHeights }) => otherHeights);
  }, [setHeightsById, id, height, isActive]);
}
