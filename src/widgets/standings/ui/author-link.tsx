import { useTranslation } from 'react-i18next';
import { formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { SpringPressable, type SpringPressableProps } from '@/shared/components/spring-pressable';
import { openProfile } from '@/shared/lib/navigation';

type AuthorLinkProps = SpringPressableProps & { author: Schemas['UserSummary'] };

export function AuthorLink({ author, ...pressableProps }: AuthorLinkProps) {
  const { t } = useTranslation();
  return (
    <SpringPressable
      aria-label={t('leaderboard.profileLabel', { handle: formatHandle(t, author) })}
      disabled={author.handle === null}
      onPress={() => openProfile(author.id)}
      {...pressableProps}
    />
  );
}
