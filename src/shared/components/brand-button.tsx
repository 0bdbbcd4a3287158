import type { ReactNode } from 'react';

import { useActiveTheme } from '@/shared/design/theme';
import { brandColors } from '@/shared/design/tokens';

import { ButtonBase } from './button-base';

export type SignInButtonProps = {
  label: string;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

type BrandButtonProps = SignInButtonProps & { brand: keyof typeof brandColors; mark: ReactNode };

/** Keeps the brand's colours when disabled: the brand rules allow no others. */
export function BrandButton({ brand, mark, ...props }: BrandButtonProps) {
  const { background, border, text } = brandColors[brand][useActiveTheme().scheme];

  return (
    <ButtonBase
      leading={mark}
      contentColor={text}
      style={{ gap: 10, borderWidth: 1, borderColor: border, backgroundColor: background }}
      {...props}
    />
  );
}
