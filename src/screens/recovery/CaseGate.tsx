import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/MessageScreen';
import { usePalette } from '../../components/theme';
import { hideToast } from '../../components/toast';
import { useCaseState, useCaseStore } from '../../stores/StoreProvider';

const PROBLEMS = {
  locked: {
    icon: 'browsers-outline',
    message: 'This case is open in another tab.',
    detail:
      'One tab at a time can work on a case, so that neither overwrites the other. Close it there, then try again.',
  },
  newerFormat: {
    icon: 'arrow-up-circle-outline',
    message: 'This case needs a newer version of Casebound.',
    detail: 'It was saved by a later release and has been left untouched. Update the app to open it.',
  },
  missing: {
    icon: 'briefcase-outline',
    message: 'This case isn’t on this device.',
    detail: 'It may have been deleted. If you have a backup, restore it from the case list.',
  },
  unavailable: {
    icon: 'warning-outline',
    message: 'This device’s storage couldn’t be read.',
    detail: 'Nothing was changed.',
  },
} as const;

interface CaseGateProps extends PropsWithChildren {
  caseId: string;
}

/** Keeps a case open while mounted, and renders `children` only once it has loaded. */
export function CaseGate({ caseId, children }: CaseGateProps) {
  const palette = usePalette();
  const navigation = useNavigation();
  const { openCase, closeCase } = useCaseStore().getState();
  const status = useCaseState((state) => (state.caseId === caseId ? state.status : 'loading'));

  useEffect(() => {
    void openCase(caseId);
    return () => {
      hideToast({ onlyWithAction: true });
      void closeCase();
    };
  }, [caseId, openCase, closeCase]);

  if (status === 'ready' || status === 'damaged') return children;
  if (status === 'loading')
    return (
      <ActivityIndicator
        aria-label="Opening case"
        size="large"
        color={palette.tealText}
        style={StyleSheet.absoluteFill}
      />
    );
  return (
    <MessageScreen {...PROBLEMS[status]}>
      <Button label="Try again" onPress={() => openCase(caseId)} />
      <Button
        label="All cases"
        variant="ghost"
        onPress={() => navigation.dispatch(StackActions.popTo('CaseList'))}
      />
    </MessageScreen>
  );
}
