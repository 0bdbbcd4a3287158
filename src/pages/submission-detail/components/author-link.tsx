import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { sizes, spacing } from '@/shared/design/tokens';
import { formatAge } from '@/shared/i18n/dates';
import { openProfile } from '@/shared/lib/navigation';

export function AuthorLink({ submission }: { submission: Schemas['Submission'] }) {
  const { t } = useTranslation();
  const { author, ovenType, createdAt } = submission;
  return (
    <SpringPressable
      role="link"
      accessibilityHint={t('submission.openProfile')}
      onPress={() => openProfile(author.id)}
      style={styles.link}
    >
      <Avatar user={author} size={sizes.touchTarget} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={1}>
          {formatHandle(t, author)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('submission.byline', {
            oven: t(`submission.ovenTypes.${ovenType}`),
            age: formatAge(t, createdAt, 'long'),
          })}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
