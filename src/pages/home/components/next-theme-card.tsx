import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { MascotCard } from '@/shared/components/mascot-card';

export function NextThemeCard({ challenge }: { challenge: Schemas['Challenge'] }) {
  const { t } = useTranslation();
  return (
    <MascotCard mood="happy">
      <AppText variant="overline" color="primary">
        {t('home.next.week')}
      </AppText>
      <AppText variant="heading">{challenge.title}</AppText>
      <AppText variant="small" color="textSecondary">
        {challenge.theme}
      </AppText>
    </MascotCard>
  );
}
