import Ionicons from '@expo/vector-icons/Ionicons';

import { BrandButton, type SignInButtonProps } from '@/shared/components/brand-button';
import { useActiveTheme } from '@/shared/design/theme';
import { brandColors } from '@/shared/design/tokens';

/** Looks like Apple's button, which only iOS can draw. */
export function FakeAppleButton(props: SignInButtonProps) {
  const { text } = brandColors.apple[useActiveTheme().scheme];
  const mark = <Ionicons aria-hidden name="logo-apple" size={20} color={text} />;
  return <BrandButton brand="apple" mark={mark} {...props} />;
}
