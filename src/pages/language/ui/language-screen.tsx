import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '@/shared/components/list-group';
import { RadioRow } from '@/shared/components/list-row';
import { ScrollScreen } from '@/shared/components/scroll-screen';
import { spacing } from '@/shared/design/tokens';
import { selectLanguage, useLanguageStore } from '@/shared/i18n/language-store';
import { LOCALE_NAMES, LOCALES, resolveLocale } from '@/shared/i18n/locales';

export function LanguageScreen() {
  const { t } = useTranslation();
  const preference = useLanguageStore((state) => state.preference);
  const deviceLocale = resolveLocale(useLocales().map(({ languageTag }) => languageTag));

  return (
    <ScrollScreen title={t('settings.language.title')}>
      <View role="radiogroup" aria-label={t('settings.language.title')} style={{ gap: spacing.lg }}>
        <ListGroup>
          <RadioRow
            label={t('settings.language.device')}
            value={LOCALE_NAMES[deviceLocale]}
            isSelected={preference === 'device'}
            onPress={() => selectLanguage('device')}
          />
        </ListGroup>
        <ListGroup>
          {LOCALES.map((locale) => (
            <RadioRow
              key={locale}
              label={LOCALE_NAMES[locale]}
              isSelected={preference === locale}
              onPress={() => selectLanguage(locale)}
            />
          ))}
        </ListGroup>
      </View>
    </ScrollScreen>
  );
}
