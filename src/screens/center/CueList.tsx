import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Tile } from '../../components/Tile';
import { STEP_TYPE_LABELS } from '../../constants/labels';
import { listNextSteps } from '../../rules/trial/steps';
import { useCaseData } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/navigation';
import { joinFacts } from '../../utils/text';
import { CardEmptyState } from './CardEmptyState';

export function CueList() {
  const navigation = useNavigation<AppNavigation>();
  const steps = useCaseData((caseData) => caseData.steps);
  const nextSteps = listNextSteps(steps);
  return (
    <Card title="Trial run cues">
      <View>
        {nextSteps.length === 0 && (
          <CardEmptyState
            message={steps.length === 0 ? 'No steps yet.' : 'Every step is done.'}
            actionLabel="New step"
            onPress={() => navigation.navigate('StepForm')}
          />
        )}
        {nextSteps.map((step) => (
          <Row
            key={step.id}
            variant="flat"
            title={step.title}
            facts={joinFacts([STEP_TYPE_LABELS[step.type], `${step.plannedMin} min`])}
            leading={<Tile variant="round" text={String(steps.indexOf(step) + 1)} />}
            onPress={() => navigation.navigate('StepForm', { stepId: step.id })}
          >
            {step.hotCue !== '' && (
              <AppText variant="detail" color="warning" numberOfLines={3}>
                {step.hotCue}
              </AppText>
            )}
          </Row>
        ))}
      </View>
    </Card>
  );
}
