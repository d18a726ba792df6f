import { useSelector } from 'react-redux';

import { strings } from '../i18n';
import { FREE_SESSION_COUNT, getNextMonthStart, selectOpenReflection } from '../store/reflections';
import { formatLongDate } from '../utils/formatDate';
import useFreeSessionsLeft from './useFreeSessionsLeft';
import useToday from './useToday';

/** Says what opening the companion for this diary would cost. */
export default function useReflectionAllowanceText(relationshipId) {
  const text = strings.reflection;
  const today = useToday();
  const freeSessionsLeft = useFreeSessionsLeft();
  const isOpen = useSelector((state) => Boolean(selectOpenReflection(state, relationshipId)));
  if (isOpen) return text.continueOpen;
  if (freeSessionsLeft === null) return text.allowanceUnlimited;
  if (freeSessionsLeft === 0) return text.allowanceUsed(formatLongDate(getNextMonthStart(today)));
  return text.allowance(freeSessionsLeft, FREE_SESSION_COUNT);
}
