import { EMPTY_AUDIENCE_FRAME } from '../../constants/board';
import type { AudienceFrame } from '../../types/board';
import type { AudienceChannel } from '../../types/presentation';

const AUDIENCE_QUERY = '?audience';

/** An audience window holds this Web Lock. The browser releases it when the window closes or crashes. */
const WINDOW_LOCK_NAME = 'casebound-audience-window';

export function createAudienceChannel(): AudienceChannel {
  const frameChannel = new BroadcastChannel('casebound-audience-frames');
  const openedChannel = new BroadcastChannel('casebound-audience-opened');

  function subscribeToWindowState(listener: (isOpen: boolean) => void) {
    const controller = new AbortController();
    const { signal } = controller;

    async function reportWindowState() {
      const { held = [] } = await navigator.locks.query();
      signal.throwIfAborted();
      const isOpen = held.some(({ name, mode }) => name === WINDOW_LOCK_NAME && mode === 'shared');
      listener(isOpen);
      if (isOpen) await navigator.locks.request(WINDOW_LOCK_NAME, { signal }, () => listener(false));
    }

    // The promise rejects with an AbortError after unsubscribing.
    const watchWindow = () => void Promise.allSettled([reportWindowState()]);
    watchWindow();
    openedChannel.addEventListener('message', watchWindow, { signal });
    // React runs no cleanup when the presenter's tab reloads or closes.
    window.addEventListener('pagehide', () => frameChannel.postMessage(EMPTY_AUDIENCE_FRAME), { signal });
    return () => controller.abort();
  }

  function subscribeToFrames(listener: (frame: AudienceFrame) => void) {
    const controller = new AbortController();
    const { signal } = controller;
    const unsubscription = new Promise((resolve) => signal.addEventListener('abort', resolve));
    frameChannel.addEventListener('message', ({ data }) => listener(data), { signal });
    void navigator.locks.request(WINDOW_LOCK_NAME, { mode: 'shared' }, () => {
      openedChannel.postMessage(null);
      return unsubscription;
    });
    window.addEventListener('click', () => void document.documentElement.requestFullscreen(), { signal });
    return () => controller.abort();
  }

  return {
    isAudienceWindow: window.location.search === AUDIENCE_QUERY,
    // noopener gives the window its own process, so that neither window's PDF rendering stalls the other.
    openWindow: () => void window.open(AUDIENCE_QUERY, '_blank', 'popup,noopener,width=1280,height=720'),
    subscribeToWindowState,
    sendFrame: (frame) => frameChannel.postMessage(frame),
    subscribeToFrames,
  };
}
