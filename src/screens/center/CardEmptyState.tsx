import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Inline } from '../../components/Inline';

interface CardEmptyStateProps {
  message: string;
  actionLabel: string;
  onPress: () => void;
}

export function CardEmptyState({ message, actionLabel, onPress }: CardEmptyStateProps) {
  return (
    <Inline style={styles.row}>
      <AppText variant="detail" color="secondary">
        {message}
      </AppText>
      <Button label={actionLabel} variant="outline" size="small" onPress={onPress} />
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
