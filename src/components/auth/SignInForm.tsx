import { useState, type ReactElement } from 'react';
import type { SentCode } from '../../hooks/auth/useSendCode';
import type { SignInGoal } from '../../hooks/auth/useSignIn';
import Button from '../common/Button';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import ProviderButtons from './ProviderButtons';

type Props = SignInGoal;

export default function SignInForm(goal: Props): ReactElement {
  const [sent, setSent] = useState<SentCode | null>(null);
  const [email, setEmail] = useState(goal.onlyAs?.email ?? '');

  if (!sent) {
    return (
      <>
        <EmailStep email={email} editable={!goal.onlyAs} onSent={setSent} />
        <ProviderButtons goal={goal} />
      </>
    );
  }
  return (
    <>
      <CodeStep key={sent.resendAt} goal={goal} sent={sent} onSent={setSent} />
      <Button
        kind="quiet"
        label={goal.onlyAs ? 'Sign in another way' : 'Use another address'}
        onPress={() => {
          setEmail(sent.email);
          setSent(null);
        }}
      />
    </>
  );
}
