import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '../App';
import { Button } from '../src/components/Button';
import { LIGHT_PALETTE } from '../src/constants/palette';
import { SPACE } from '../src/constants/scales';
import { parseCaseId } from '../src/services/caseStorage/keys';
import type { Device } from '../src/types/device';

/** The app exposes no hook for this wrapper, so the wrapper watches storage. */
const POLL_INTERVAL_MS = 500;

interface DevAppProps {
  device: Device;
}

/** The real app, with a "Load sample case" button under it while the device holds no case. */
export function DevApp({ device }: DevAppProps) {
  const [isEmpty, setIsEmpty] = useState(false);
  const [isLoading, setIsLoading] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    const interval = setInterval(
      async () => setIsEmpty(!(await device.storage.getAllKeys()).some(parseCaseId)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [device]);

  async function loadSampleCase() {
    setIsLoading(true);
    // Loaded on demand, so that the dev entry starts without the PDF library, as the shipped app does.
    const { addSampleCase } = await import('./sample/sampleCase');
    await addSampleCase(device).finally(() => setIsLoading(false));
    setIsEmpty(false);
    setLaunchCount(launchCount + 1);
  }

  return (
    <View style={styles.container}>
      <App key={launchCount} device={device} />
      {(isEmpty || isLoading) && (
        <View style={styles.bar}>
          <Button label="Load sample case" variant="amber" disabled={isLoading} onPress={loadSampleCase} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // In normal flow, so that the button covers no field of the Case Form.
  bar: {
    alignItems: 'center',
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xl,
    backgroundColor: LIGHT_PALETTE.band,
  },
});
