import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { CodeRequestForm } from '../components/code-request-form';
import { NewPasswordForm } from '../components/new-password-form';

export function PasswordResetScreen() {
  const params = useLocalSearchParams<{ email?: string }>();
  const [email, setEmail] = useState(params.email ?? '');
  const [codeSentAt, setCodeSentAt] = useState<number | null>(null);

  function recordCodeSent(recipient: string) {
    setEmail(recipient);
    setCodeSentAt(Date.now());
  }

  if (codeSentAt === null) return <CodeRequestForm initialEmail={email} onSent={recordCodeSent} />;
  return (
    <NewPasswordForm
      email={email}
      codeSentAt={codeSentAt}
      onResent={() => recordCodeSent(email)}
      onBack={() => setCodeSentAt(null)}
    />
  );
}
