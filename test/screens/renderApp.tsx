import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { App } from '../../App';
import { hideToast } from '../../src/components/toast';
import { addCase } from '../../src/services/caseStorage/caseLifecycle';
import { loadCase } from '../../src/services/caseStorage/loadCase';
import { createTestDevice } from '../standIns/testDevice';

configure({ asyncUtilTimeout: 20_000 });

// jest-expo mocks the native getSize with a callback, but React Native 0.86 calls it as a promise.
jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(320, 240));

// These tests run the whole app on real timers and wait with `findBy`, so animations and debounces update
// state outside `act`. This turns off React's warning about that, and no other console output.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export function renderApp(device = createTestDevice()) {
  hideToast();
  render(<App device={device} />);
  return device;
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Stores `caseData`, launches the whole app and opens the case on the tab named `tab`. */
export async function renderCase(caseData, { tab = 'Center', device = createTestDevice() } = {}) {
  await addCase(device, caseData);
  renderApp(device);
  const caseName = await screen.findByText(caseData.details.name);
  await act(async () => void fireEvent.press(caseName));
  await pressControl(tab, 'tab');
  const readStoredCase = async () => (await loadCase(device, caseData.details.id)).storedCase.caseData;
  return { device, readStoredCase };
}
