import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import type { IconName } from '@/shared/components/icon';
import { RadioRow } from '@/shared/components/list-row';

type ReportReason = Schemas['ReportReason'];

const REASON_ICONS: Record<ReportReason, IconName> = {
  notHomemade: 'storefront-outline',
  offensive: 'warning-outline',
  spam: 'megaphone-outline',
  notPizza: 'help-circle-outline',
  other: 'chatbox-outline',
};

type ReasonPickerProps = {
  reasons: readonly ReportReason[];
  value: ReportReason | null;
  onChange: (reason: ReportReason) => void;
};

export function ReasonPicker({ reasons, value, onChange }: ReasonPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('safety.report.reasonLabel')}>
      {reasons.map((reason) => (
        <RadioRow
          key={reason}
          label={t(`safety.report.reasons.${reason}`)}
          icon={REASON_ICONS[reason]}
          isSelected={reason === value}
          onPress={() => onChange(reason)}
        />
      ))}
    </View>
  );
}
