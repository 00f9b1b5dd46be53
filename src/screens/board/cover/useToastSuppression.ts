import { useLayoutEffect } from 'react';
import { hideToast, useToastState } from '../../../components/toast';

/** A toast can hold case text, so none shows while `isSuppressed`. The last error toast shows afterwards. */
export function useToastSuppression(isSuppressed: boolean): void {
  useLayoutEffect(() => {
    if (!isSuppressed) return;
    let deferredToast: ReturnType<typeof useToastState.getState>['toast'] = null;

    function suppressToast() {
      const { toast } = useToastState.getState();
      if (!toast) return;
      if (toast.isError) deferredToast = toast;
      hideToast();
    }

    suppressToast();
    const unsubscribe = useToastState.subscribe(suppressToast);
    return () => {
      unsubscribe();
      if (deferredToast) useToastState.setState({ toast: deferredToast });
    };
  }, [isSuppressed]);
}
