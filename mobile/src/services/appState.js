/** Whether the app is 'active', 'inactive' or in the 'background'. */
import { AppState } from 'react-native';

export default {
  getCurrent: () => AppState.currentState,
  /** Calls `listener(state)` on each change, and returns a function that unsubscribes. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
