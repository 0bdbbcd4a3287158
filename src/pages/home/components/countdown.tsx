import { useTranslation } from 'react-i18next';
import { useServerClock } from '@/entities/challenge';
import { formatCountdown } from '../model/countdown';
import { StatusTile } from './status-tile';

type CountdownProps = { closesAt: string; hasSubmitted: boolean };

export function Countdown({ closesAt, hasSubmitted }: CountdownProps) {
  const { t } = useTranslation();
  const timeLeft = useServerClock((timeMs) => formatCountdown(t, Date.parse(closesAt) - timeMs));
  return (
    <StatusTile
      icon="time-outline"
      title={timeLeft}
      caption={hasSubmitted ? t('home.countdown.leftToVote') : t('home.countdown.leftToEnter')}
    />
  );
}
