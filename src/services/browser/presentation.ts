import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Presentation } from '../../types/presentation';

export const browserPresentation: Presentation = {
  keepScreenAwake: () => {
    const activation = activateKeepAwakeAsync();
    void Promise.allSettled([activation]);
    return () => void Promise.allSettled([activation.then(() => deactivateKeepAwake())]);
  },
};
