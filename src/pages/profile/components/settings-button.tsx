import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/shared/components/icon-button';

export function SettingsButton() {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="settings-outline"
      label={t('settings.title')}
      variant="background"
      onPress={() => router.navigate('/settings')}
    />
  );
}
