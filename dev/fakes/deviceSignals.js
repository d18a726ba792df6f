/** The network and app state services, with setters for tests. */

function createSignal(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createFakeNetwork(isOnline = true) {
  const { getValue, setValue, subscribe } = createSignal(isOnline);
  return { isOnline: getValue, setOnline: setValue, subscribe };
}

export function createFakeAppState() {
  const { getValue, setValue, subscribe } = createSignal('active');
  return { getCurrent: getValue, setCurrent: setValue, subscribe };
}
