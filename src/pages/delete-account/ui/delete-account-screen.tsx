import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeHandle, useAccount, useAccountDeletion } from '@/entities/account';
import { Button } from '@/shared/components/button';
import { FormScreen } from '@/shared/components/form-screen';
import { QueryFallback } from '@/shared/components/query-fallback';
import { ScreenHeader } from '@/shared/components/screen-header';
import { ScrollScreen } from '@/shared/components/scroll-screen';
import { TextField } from '@/shared/components/text-field';
import { TextSkeleton } from '@/shared/components/text-skeleton';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { goBack } from '@/shared/lib/navigation';
import { FormAlert, FormHeading } from '@/widgets/account-form';
import { DeletionSummary } from '../components/deletion-summary';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const accountQuery = useAccount();
  const deletion = useAccountDeletion();
  const [typedHandle, setTypedHandle] = useState('');
  const account = accountQuery.data;
  const title = t('settings.deleteAccount.action');

  if (!account) {
    return (
      <ScrollScreen title={title}>
        <QueryFallback query={accountQuery} skeleton={<TextSkeleton sectionCount={3} />} />
      </ScrollScreen>
    );
  }
  return (
    <FormScreen
      header={<ScreenHeader title={title} onBack={goBack} />}
      footer={
        <>
          <FormAlert error={deletion.error} />
          <Button
            variant="destructive"
            label={t('settings.deleteAccount.confirm')}
            isLoading={deletion.isPending}
            isDisabled={normalizeHandle(typedHandle) !== account.handle || !isOnline}
            onPress={() => deletion.mutate(account.id)}
          />
        </>
      }
    >
      <FormHeading
        title={t('settings.deleteAccount.title')}
        body={t('settings.deleteAccount.body')}
      />
      <DeletionSummary />
      <TextField
        label={t('settings.deleteAccount.confirmLabel', { handle: account.handle })}
        value={typedHandle}
        onChangeText={setTypedHandle}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
    </FormScreen>
  );
}
