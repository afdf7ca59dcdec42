import '../../support/native/nativeModules';
import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Text } from 'react-native';
import { KeyboardAvoidingView, KeyboardContext } from 'react-native-keyboard-controller';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardFrame } from '../../../src/device/native/KeyboardFrame';

jest.useFakeTimers();

const BottomInset = () => <Text>{useSafeAreaInsets().bottom}</Text>;

const getFrame = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
const getPadding = () => getAnimatedStyle(getFrame()).paddingBottom;

/** The worklets that the library's native view would call on the UI thread. */
let handlers;

function moveKeyboard(height) {
  const nativeEvent = { height, progress: height > 0 ? 1 : 0 };
  act(() => {
    for (const eventName of ['onKeyboardMoveStart', 'onKeyboardMoveEnd']) {
      handlers.forEach(handler =>
        handler.workletEventHandler.worklet({ ...nativeEvent, eventName }),
      );
    }
    const eventName = height > 0 ? 'keyboardWillShow' : 'keyboardWillHide';
    DeviceEventEmitter.emit(`KeyboardController::${eventName}`, nativeEvent);
    jest.runAllTimers();
  });
}

beforeEach(() => {
  handlers = [];
  const setKeyboardHandlers = handler => {
    handlers.push(handler);
    return () => {};
  };
  const reanimated = { height: makeMutable(0), progress: makeMutable(0) };
  render(
    <KeyboardContext value={{ setKeyboardHandlers, reanimated, layout: makeMutable(null) }}>
      <SafeAreaInsetsContext value={{ top: 48, bottom: 24 }}>
        <KeyboardFrame>
          <BottomInset />
        </KeyboardFrame>
      </SafeAreaInsetsContext>
    </KeyboardContext>,
  );
  getFrame().props.onLayout({ nativeEvent: { layout: { y: 0, ...Dimensions.get('window') } } });
  jest.runAllTimers();
  moveKeyboard(300);
});

test('the screen fits above the keyboard', () => {
  expect(getPadding()).toBe(300);
});

test('the screen follows a change of keyboard height', () => {
  moveKeyboard(380);

  expect(getPadding()).toBe(380);
});

test('no padding remains after the keyboard hides', () => {
  moveKeyboard(0);

  expect(getPadding()).toBe(0);
});

test('the bottom inset is zero under the keyboard', () => {
  expect(screen.getByText('0')).toBeOnTheScreen();
});

test('the bottom inset returns after the keyboard hides', () => {
  moveKeyboard(0);

  expect(screen.getByText('24')).toBeOnTheScreen();
});
