import Ionicons from '@expo/vector-icons/Ionicons';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { Dimensions, Modal, Platform, ScrollView } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AddButton } from '../../src/components/AddButton';
import { ConfirmProvider, useConfirm } from '../../src/components/ConfirmProvider';
import { LongTaskProvider } from '../../src/components/LongTaskProvider';
import { ModalPanel } from '../../src/components/ModalPanel';
import { VirtualList } from '../../src/components/VirtualList';

const INSETS = { top: 0, right: 0, bottom: 48, left: 0 };

// Otherwise a sheet's animation and an icon's font update state after the test has ended.
jest.useFakeTimers();
beforeAll(() => Ionicons.loadFont());

function renderWithInsets(element, width) {
  Dimensions.set({ window: { width, height: 900, scale: 2, fontScale: 1 } });
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>, {
    wrapper: NavigationContainer,
  });
}

test.each([
  [390, 0],
  [820, INSETS.bottom],
])('at width %i the add button is raised by %i for the home bar', (width, marginBottom) => {
  renderWithInsets(<AddButton label="Add" onPress={jest.fn()} />, width);
  expect(screen.getByRole('button')).toHaveStyle({ marginBottom });
});

test('dragging a list dismisses the keyboard', () => {
  render(<VirtualList data={[]} renderItem={() => null} />);
  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardDismissMode).toBe('on-drag');
});

test('the view that a long task hides is never flattened', () => {
  render(<LongTaskProvider />);
  expect(screen.root).toHaveProp('collapsable', false);
});

test('a dialog does not reuse the native modal of an unanswered one', () => {
  const { result } = renderHook(useConfirm, { wrapper: ConfirmProvider });
  const openDialog = (title) => {
    act(() => void result.current({ title, message: '', confirmLabel: 'OK' }));
    return screen.UNSAFE_getByType(Modal);
  };
  expect(openDialog('Check the file') === openDialog('Discard changes?')).toBe(false);
});

if (Platform.OS === 'ios') {
  test('a sheet counts as hidden when its view controller is dismissed', () => {
    const onHidden = jest.fn();
    render(<ModalPanel title="Menu" isOpen={false} onClose={jest.fn()} onHidden={onHidden} />);
    screen.UNSAFE_getByType(Modal).props.onDismiss();
    expect(onHidden).toHaveBeenCalledTimes(1);
  });
}
