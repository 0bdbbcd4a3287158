import { useTranslation } from 'react-i18next';
import { useHasPassed } from '@/entities/challenge';
import { formatWeekdayAndTime } from '../model/local-time';

/** Says when the next challenge opens, in local time, or "soon" if that is unknown or overdue. */
export function useOpeningText(opensAt: string | undefined) {
  const { t } = useTranslation();
  const isOverdue = useHasPassed(opensAt);
  if (!opensAt || isOverdue) {
    return { title: t('home.next.opensSoon'), body: t('home.next.preheating') };
  }
  const opening = formatWeekdayAndTime(opensAt);
  return { title: t('home.next.opensOn', opening), body: t('home.next.opensAt', opening) };
}
