import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useBlockedUsers } from '@/entities/block';
import { flattenPages } from '@/shared/api/pagination';
import { ListGroup } from '@/shared/components/list-group';
import { ListRow } from '@/shared/components/list-row';
import { useLanguageStore } from '@/shared/i18n/language-store';
import { LOCALE_NAMES } from '@/shared/i18n/locales';

export function GeneralSettings() {
  const { t } = useTranslation();
  const preference = useLanguageStore((state) => state.preference);
  const blockedUsers = useBlockedUsers();
  const blockedCount = flattenPages(blockedUsers.data).length;
  const countKey = blockedUsers.hasNextPage ? 'settings.countAtLeast' : 'common.number';

  return (
    <ListGroup title={t('settings.general')}>
      <ListRow
        hasChevron
        icon="language-outline"
        label={t('settings.language.title')}
        value={preference === 'device' ? t('settings.language.device') : LOCALE_NAMES[preference]}
        onPress={() => router.navigate('/settings/language')}
      />
      <ListRow
        hasChevron
        icon="ban-outline"
        label={t('safety.blockedUsers.title')}
        value={blockedCount > 0 ? t(countKey, { value: blockedCount }) : undefined}
        onPress={() => router.navigate('/settings/blocked')}
      />
      <ListRow
        hasChevron
        icon="document-text-outline"
        label={t('settings.legal.title')}
        onPress={() => router.navigate('/legal')}
      />
    </ListGroup>
  );
}
