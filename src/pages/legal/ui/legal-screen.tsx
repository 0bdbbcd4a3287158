import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLegal } from '@/entities/legal';
import { ListGroup } from '@/shared/components/list-group';
import { ListRow } from '@/shared/components/list-row';
import { QueryFallback } from '@/shared/components/query-fallback';
import { ScrollScreen } from '@/shared/components/scroll-screen';
import { SkeletonBlock, SkeletonGroup } from '@/shared/components/skeleton';
import { spacing } from '@/shared/design/tokens';
import { ContactSection } from '../components/contact-section';

export function LegalScreen() {
  const { t } = useTranslation();
  const legalQuery = useLegal();
  const legal = legalQuery.data;

  return (
    <ScrollScreen title={t('settings.legal.title')}>
      {legal ? (
        <>
          <ListGroup>
            <ListRow
              hasChevron
              icon="trophy-outline"
              label={legal.rules.title}
              onPress={() => router.navigate('/legal/rules')}
            />
            <ListRow
              hasChevron
              icon="shield-checkmark-outline"
              label={legal.privacy.title}
              onPress={() => router.navigate('/legal/privacy')}
            />
          </ListGroup>
          <ContactSection legal={legal} />
        </>
      ) : (
        <QueryFallback query={legalQuery} skeleton={<LegalSkeleton />} />
      )}
    </ScrollScreen>
  );
}

function LegalSkeleton() {
  return (
    <SkeletonGroup style={{ gap: spacing.lg }}>
      <SkeletonBlock height={100} />
      <SkeletonBlock width={72} height={12} />
      <SkeletonBlock height={50} />
    </SkeletonGroup>
  );
}
