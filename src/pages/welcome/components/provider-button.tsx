import { useTranslation } from 'react-i18next';
import { GoogleMark } from '@/shared/art/google-mark';
import { BrandButton, type SignInButtonProps } from '@/shared/components/brand-button';
import { useServices } from '@/shared/services/services-context';
import type { IdentityProvider } from '@/shared/services/types';

type ProviderButtonProps = Omit<SignInButtonProps, 'label'> & { provider: IdentityProvider };

export function ProviderButton({ provider, ...props }: ProviderButtonProps) {
  const { t } = useTranslation();
  const { AppleButton } = useServices().identity;
  const label = t(`auth.welcome.${provider}`);

  if (provider === 'apple') return <AppleButton label={label} {...props} />;
  return <BrandButton brand="google" mark={<GoogleMark />} label={label} {...props} />;
}
