import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setSecure(secure: boolean): void;
}

export default TurboModuleRegistry.get<Spec>('ScreenPrivacy');
