import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { Icon } from '@/shared/components/icon';
import { MAX_HEADER_FONT_SCALE } from '@/shared/components/screen-header';
import { spacing } from '@/shared/design/tokens';

type DraftStatusProps = { isSaved: boolean; challenge: Schemas['CurrentChallenge']['challenge'] };

/** The header's second line: the challenge's title, until there is a saved draft to confirm. */
export function DraftStatus({ isSaved, challenge }: DraftStatusProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.status}>
      {isSaved && <Icon name="checkmark-circle" size={14} color="success" />}
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.text}
      >
        {isSaved ? t('submit.draft.saved') : challenge?.title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
