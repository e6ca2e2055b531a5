import type { ReactElement } from 'react';
import Button from '../../src/components/common/Button';
import type { SignInButtonProps } from '../../src/platform/SignInButton';

const NAMES = { apple: 'Apple', google: 'Google' };

export default function SignInButton({
  provider,
  onPress,
}: SignInButtonProps): ReactElement {
  return (
    <Button
      kind="secondary"
      label={`Sign in with ${NAMES[provider]}`}
      onPress={onPress}
    />
  );
}
