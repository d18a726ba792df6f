import { useSelector } from 'react-redux';

import { countFreeSessionsLeft } from '../store/reflections';
import { selectUser } from '../store/session';
import useToday from './useToday';

/** How many reflections the user can still start this month, or null when there is no limit. */
export default function useFreeSessionsLeft() {
  const today = useToday();
  return useSelector((state) => countFreeSessionsLeft(selectUser(state), today));
}
