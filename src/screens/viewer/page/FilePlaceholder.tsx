import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { usePalette } from '../../../components/theme';
import { SPACE } from '../../../constants/scales';

const PLACEHOLDERS = {
  missing: { icon: 'image-outline', message: 'This file is missing from the device. Attach it again.' },
  unreadable: { icon: 'warning-outline', message: 'This page can’t be displayed. Try it in another app.' },
  unsupported: { icon: 'document-outline', message: 'This kind of file opens in another app.' },
} as const;

interface FilePlaceholderProps {
  status: keyof typeof PLACEHOLDERS | 'loading';
}

export function FilePlaceholder({ status }: FilePlaceholderProps) {
  const palette = usePalette();
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      {status === 'loading' ? (
        <ActivityIndicator aria-label="Loading page" color={palette.muted} />
      ) : (
        <>
          <Icon name={PLACEHOLDERS[status].icon} size={48} color="muted" />
          <AppText variant="detail" color="secondary" style={styles.message}>
            {PLACEHOLDERS[status].message}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.lg },
  message: { textAlign: 'center' },
});
