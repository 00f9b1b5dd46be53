import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../components/DeviceContext';
import { Notice } from '../../components/Notice';
import { SPACE } from '../../constants/scales';

/** Asks the browser for persistent storage, and says so when it refuses. */
export function EvictionNotice() {
  const { requestPersistentStorage } = useDevice();
  const [isPersistent, setIsPersistent] = useState(true);

  useEffect(() => {
    requestPersistentStorage().then(setIsPersistent, () => setIsPersistent(false));
  }, [requestPersistentStorage]);

  if (isPersistent) return null;
  return (
    <View style={styles.container}>
      <Notice message="This browser refused to keep Casebound’s data permanently, so it may erase your cases if the disk runs low. Install the app from the browser’s menu, and back up each case from its Export tab." />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: SPACE.md } });
