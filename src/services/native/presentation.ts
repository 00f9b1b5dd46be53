import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Presentation } from '../../types/presentation';

export const nativePresentation: Presentation = {
  keepScreenAwake: () => {
    const activation = activateKeepAwakeAsync();
    void Promise.allSettled([activation]);
    return () => void Promise.allSettled([activation.then(() => deactivateKeepAwake())]);
  },
};
