import { useEffect, useState } from 'react';
import { beginLaunch, finishLaunch } from './launch';
import type { Runtime } from './Runtime';
import type { Services } from './Services';

type Launch = {
  /** There as soon as the first screen can be drawn. */
  runtime?: Runtime;
  stage: 'launching' | 'launched' | 'failed';
  /** Goes on from the step that failed. */
  retry: () => void;
};

export function useLaunch(services: Services): Launch {
  const [runtime, setRuntime] = useState<Runtime>();
  const [stage, setStage] = useState<Launch['stage']>('launching');

  useEffect(() => {
    if (stage !== 'launching') {
      return;
    }
    function fail(error: unknown): void {
      services.crashReports.report(error);
      setStage('failed');
    }
    if (runtime) {
      finishLaunch(runtime).then(() => setStage('launched'), fail);
    } else {
      beginLaunch(services).then(setRuntime, fail);
    }
  }, [runtime, services, stage]);

  return { runtime, stage, retry: () => setStage('launching') };
}
