import type { Settings } from '../../contracts/userData';
import { selectSettings } from '../store/userData/selectors';
import { useAppSelector } from './useStore';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useAppSelector(state => selectSettings(state)[name]);
}
