import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import { isWebUrl } from '../../src/domain/web/schemes';
import type { WebPageProps } from '../../src/platform/WebPageProps';
import { pageSettings } from './pageSettings';

const FRAME_STYLE = { flex: 1, minHeight: 0, border: 0, background: 'white' };

/**
 * A frame in place of the web view. It follows the links of the sample pages
 * only, and stays blank for a site that forbids framing.
 */
export default function WebFrame({
  ref,
  firstUrl,
  onMove,
  onProgress,
  onFailure,
  onBlocked,
}: WebPageProps): ReactElement {
  const [{ urls, index, loads }, setHistory] = useState({
    urls: [firstUrl],
    index: 0,
    loads: 0,
  });
  const url = urls[index];

  function go(steps: number, within = urls): void {
    setHistory({ urls: within, index: index + steps, loads: loads + 1 });
  }

  function open(next: string): void {
    return isWebUrl(next)
      ? go(1, [...urls.slice(0, index + 1), next])
      : onBlocked();
  }

  useImperativeHandle(ref, () => ({
    open,
    goBack: () => go(-1),
    goForward: () => go(1),
    reload: () => go(0),
  }));

  const announce = useEffectEvent((signal: AbortSignal) => {
    onMove({
      url,
      canGoBack: index > 0,
      canGoForward: index < urls.length - 1,
    });
    onProgress(0.3);
    // A frame does not report a failure, but a request of our own does.
    fetch(url, { mode: 'no-cors', signal }).then(
      () => onFailure(null),
      () => signal.aborted || onFailure('The site did not answer.'),
    );
  });
  useEffect(() => {
    const load = new AbortController();
    announce(load.signal);
    return () => load.abort();
  }, [loads]);

  const follow = useEffectEvent(({ origin, data }: MessageEvent) => {
    if (origin === pageSettings.socialUrl && data.follow) {
      open(data.follow);
    }
  });
  useEffect(() => {
    window.addEventListener('message', follow);
    return () => window.removeEventListener('message', follow);
  }, []);

  return (
    <iframe
      key={loads}
      title="Web page"
      src={url}
      sandbox="allow-scripts allow-forms allow-same-origin"
      style={FRAME_STYLE}
      onLoad={() => onProgress(1)}
    />
  );
}
