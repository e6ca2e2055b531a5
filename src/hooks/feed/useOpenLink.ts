import { useNavigation } from '@react-navigation/native';

/** Opens an address in the Browser tab. */
export function useOpenLink(): (url: string) => void {
  const navigation = useNavigation();
  return url =>
    navigation.navigate(
      'Tabs',
      { screen: 'Browser', params: { url } },
      { pop: true },
    );
}
