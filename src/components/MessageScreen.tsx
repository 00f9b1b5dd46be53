import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** A whole screen that holds one message and its actions. */
export function MessageScreen(emptyStateProps: ComponentProps<typeof EmptyState>) {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...emptyStateProps} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
