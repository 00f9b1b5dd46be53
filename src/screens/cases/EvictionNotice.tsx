import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../components/DeviceContext';
import { Notice } from '../../components/Notice';
import { SPACE } from '../../constants/scales';

interface EvictionNoticeProps {
  hasCases: boolean;
}

/** Asks the browser for persistent storage, and says so when it refuses. */
export function EvictionNotice({ hasCases }: EvictionNoticeProps) {
  const { requestPersistentStorage } = useDevice();
  const [isPersistent, setIsPersistent] = useState(true);

  useEffect(() => {
    requestPersistentStorage().then(setIsPersistent, () => setIsPersistent(false));
  }, [requestPersistentStorage]);

  if (isPersistent || !hasCases) return null;
  return (
    <View style={styles.container}>
      <Notice message="This browser refused permanent storage and could erase your cases. Install the app and keep backups." />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: SPACE.md } });
