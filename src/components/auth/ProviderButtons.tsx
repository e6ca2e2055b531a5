import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSignIn, type SignInGoal } from '../../hooks/auth/useSignIn';
import { useServices } from '../../hooks/useRuntime';
import { layouts } from '../../theme';
import Button from '../common/Button';
import ErrorText from '../common/ErrorText';
import Text from '../common/Text';

type Props = { goal: SignInGoal };

export default function ProviderButtons({ goal }: Props): ReactElement {
  const { accounts } = useServices();
  const signIn = useSignIn(goal);
  return (
    <>
      <View style={layouts.row}>
        <View style={[layouts.fill, layouts.ruleAbove]} />
        <Text variant="caption" tone="muted">
          or
        </Text>
        <View style={[layouts.fill, layouts.ruleAbove]} />
      </View>
      <ErrorText message={signIn.error?.message} />
      {accounts.providers.map(provider => (
        <Button
          key={provider}
          kind="secondary"
          label={`Continue with ${provider}`}
          onPress={() => signIn.mutate({ provider })}
        />
      ))}
    </>
  );
}
