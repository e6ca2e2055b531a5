import type { ReactElement } from 'react';
import { View } from 'react-native';
import { version } from '../../../package.json';
import { layouts } from '../../theme';
import Card from '../common/Card';
import Section from '../common/Section';
import Text from '../common/Text';
import PrivacyPolicyLink from './PrivacyPolicyLink';

export default function AboutSection(): ReactElement {
  return (
    <Section title="About">
      <Card>
        <View style={layouts.row}>
          <Text variant="strong" style={layouts.fill}>
            Goldrung
          </Text>
          <Text tone="muted">Version {version}</Text>
        </View>
        <Text variant="caption" tone="muted">
          Levels, indicators and plans are arithmetic on past prices, not
          investment advice. Quotes can be late or wrong, so check them with
          your broker before you trade.
        </Text>
      </Card>
      <PrivacyPolicyLink />
    </Section>
  );
}
