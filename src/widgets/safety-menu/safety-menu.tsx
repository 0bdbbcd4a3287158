import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportValues } from '@/entities/report';
import { formatHandle } from '@/entities/user';
import { MenuSheet, type MenuAction } from '@/shared/components/menu-sheet';
import { BlockSheet } from './block-sheet';
import { ReportSheet } from './report-sheet';
import { ReportThanksSheet } from './report-thanks-sheet';
import type { SafetyTarget } from './safety-target';

type Step = { name: 'report' | 'thanks' | 'block'; target: SafetyTarget };

type SafetyMenuProps = {
  target: SafetyTarget | null;
  onClose: () => void;
  onBlocked?: () => void;
};

/** Keep it mounted while `target` is null: the sheets that follow the menu open after `onClose`. */
export function SafetyMenu({ target, onClose, onBlocked }: SafetyMenuProps) {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step | null>(null);
  // By target id, so that dismissing the report sheet loses no text.
  const [reportDrafts] = useState(() => new Map<string, ReportValues>());
  const closeStep = () => setStep(null);

  const listActions = (menuTarget: SafetyTarget): MenuAction[] => [
    {
      label: t(`safety.report.title.${menuTarget.type}`),
      icon: 'flag-outline',
      onPress: () => setStep({ name: 'report', target: menuTarget }),
    },
    {
      label: t('safety.block.action', { handle: formatHandle(t, menuTarget.author) }),
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => setStep({ name: 'block', target: menuTarget }),
    },
  ];

  return (
    <>
      <MenuSheet
        isOpen={target !== null}
        onClose={onClose}
        accessibilityLabel={t('safety.menuLabel')}
        actions={target ? listActions(target) : []}
      />
      {step?.name === 'report' && (
        <ReportSheet
          target={step.target}
          draft={reportDrafts.get(step.target.id)}
          onDraftChange={(values) => reportDrafts.set(step.target.id, values)}
          onSent={() => {
            reportDrafts.delete(step.target.id);
            setStep({ ...step, name: 'thanks' });
          }}
          onClose={closeStep}
        />
      )}
      {step?.name === 'thanks' && (
        <ReportThanksSheet
          author={step.target.author}
          onClose={closeStep}
          onBlock={() => setStep({ ...step, name: 'block' })}
        />
      )}
      {step?.name === 'block' && (
        <BlockSheet user={step.target.author} onClose={closeStep} onBlocked={onBlocked} />
      )}
    </>
  );
}
