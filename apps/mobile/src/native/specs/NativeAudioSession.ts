import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** Implemented by AudioSessionModule.mm and AudioSessionModule.kt. */
export interface Spec extends TurboModule {
  /** Takes the audio output from other apps and starts reporting events. Safe to repeat. */
  activate(): void;
  /** Hands the audio output back to other apps. */
  deactivate(): void;
  /** The value is an `AudioSessionEvent`. */
  readonly onSessionEvent: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioSession');
