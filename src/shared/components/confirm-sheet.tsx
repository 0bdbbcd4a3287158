import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/design/tokens';

import { Button, type ButtonProps } from './button';
import { InlineAlert } from './inline-alert';
import { Sheet, type SheetProps } from './sheet';
import { SheetHeading } from './sheet-heading';

type ConfirmSheetProps = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  illustration?: ReactNode;
  title: string;
  body?: string;
  error?: string;
  confirm: ButtonProps;
  /** Overrides for the second button, which by default reads "Cancel" and calls `onClose`. */
  cancel?: Partial<ButtonProps>;
  children?: ReactNode;
};

/** Stays open while `confirm.isLoading`, so that the user sees the request's outcome. */
export function ConfirmSheet({
  isOpen,
  onClose,
  illustration,
  title,
  body,
  error,
  confirm,
  cancel,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      isDismissible={!confirm.isLoading}
      accessibilityLabel={title}
    >
      {!!illustration && <View style={styles.illustration}>{illustration}</View>}
      <SheetHeading title={title} body={body} align="center" />
      {children}
      {!!error && <InlineAlert message={error} />}
      <View style={styles.actions}>
        <Button {...confirm} />
        <Button
          variant="plain"
          label={t('common.cancel')}
          isDisabled={confirm.isLoading}
          onPress={onClose}
          {...cancel}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
  actions: { gap: spacing.sm },
});
