import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { shortAddress, webAddressSchema } from '../../platform/webAddress';
import GoField from '../feed/GoField';

type Props = { url: string; onOpen: (url: string) => void };

export default function AddressField({ url, onOpen }: Props): ReactElement {
  return (
    <GoField
      label="Web address"
      icon={url.startsWith('https:') ? Lock : Globe}
      inputMode="url"
      returnKeyType="go"
      current={shortAddress(url)}
      schema={webAddressSchema}
      onGo={onOpen}
    />
  );
}
