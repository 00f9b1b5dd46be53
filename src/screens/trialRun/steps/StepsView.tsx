import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AddButton } from '../../../components/AddButton';
import { Button } from '../../../components/Button';
import { ELEVATION, RADIUS, SPACE } from '../../../constants/scales';
import { useCaseData } from '../../../stores/StoreProvider';
import type { AppNavigation } from '../../../types/navigation';
import { StepList, type StepListProps } from './StepList';

export function StepsView(listProps: StepListProps) {
  const navigation = useNavigation<AppNavigation>();
  const hasSteps = useCaseData((caseData) => caseData.steps.length > 0);
  return (
    <View style={styles.container}>
      <StepList {...listProps} />
      {hasSteps && (
        <Button
          label="Run mode"
          icon="play"
          variant="amber"
          style={styles.runButton}
          onPress={() => navigation.navigate('RunMode')}
        />
      )}
      <AddButton label="Add step" onPress={listProps.onOpenStep} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  runButton: {
    position: 'absolute',
    left: SPACE.gutter,
    bottom: SPACE.lg,
    minHeight: 56,
    borderRadius: RADIUS.pill,
    boxShadow: ELEVATION.floating,
  },
});
