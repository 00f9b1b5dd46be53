import { render, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { DeviceContext } from '../../src/components/DeviceContext';
import { ProgressOverlay } from '../../src/components/ProgressOverlay';
import { buildCase } from '../builders/caseRecords';
import { createTestDevice } from '../standIns/testDevice';
import { renderCase } from './renderApp';

if (Platform.OS === 'android') {
  test('Back cancels a long task in place of navigating', () => {
    const navigateBack = jest.fn(() => true);
    const onCancel = jest.fn();
    BackHandler.addEventListener('hardwareBackPress', navigateBack);
    render(
      <DeviceContext value={createTestDevice()}>
        <ProgressOverlay title="Backing up" fraction={0.5} onCancel={onCancel} />
      </DeviceContext>,
    );
    DeviceEventEmitter.emit('hardwareBackPress');
    expect(onCancel).toHaveBeenCalled();
    expect(navigateBack).not.toHaveBeenCalled();
  });
} else {
  test('the back swipe cannot close an open case', async () => {
    await renderCase(buildCase());
    const [caseScreen] = screen.UNSAFE_root.findAll(({ props }) => props.screenId?.startsWith('Case-'));
    expect(caseScreen.props.gestureEnabled).toBe(false);
  });
}
