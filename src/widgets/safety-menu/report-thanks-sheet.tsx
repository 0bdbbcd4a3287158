import { useTranslation } from 'react-i18next';
import { formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { Mascot } from '@/shared/art/mascot';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';

type ReportThanksSheetProps = {
  author: Schemas['UserSummary'];
  onClose: () => void;
  onBlock: () => void;
};

export function ReportThanksSheet({ author, onClose, onBlock }: ReportThanksSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      illustration={<Mascot mood="happy" size={130} />}
      title={t('safety.report.thanksTitle')}
      body={t('safety.report.thanksBody')}
      confirm={{ label: t('common.done'), onPress: onClose }}
      cancel={{
        label: t('safety.block.action', { handle: formatHandle(t, author) }),
        icon: 'ban-outline',
        onPress: onBlock,
      }}
    />
  );
}
