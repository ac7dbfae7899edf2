import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Linking, RefreshControl } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';
import { keyboard } from './system';

export const POSTURES = {
  upright: { size: { width: 390, height: 844 }, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  sideways: { size: { width: 844, height: 390 }, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
};

export const nativeViews = (name: string) => screen.UNSAFE_root.findAll(({ type }) => type === name);

export function hold(posture: keyof typeof POSTURES): void {
  const { size, insets } = POSTURES[posture];
  const window = { ...size, scale: 3, fontScale: 1 };
  const [provider] = nativeViews('RNCSafeAreaProvider');
  fireEvent(provider!, 'insetsChange', { nativeEvent: { insets, frame: { x: 0, y: 0, ...size } } });
  act(() => Dimensions.set({ window, screen: window }));
}

export const setAppState = (state: 'active' | 'background'): void =>
  act(() => DeviceEventEmitter.emit('appStateDidChange', { app_state: state }));

export const setKeyboard = (isVisible: boolean): void =>
  act(() => keyboard.useKeyboardState.setState({ isVisible, height: isVisible ? 336 : 0 }));

export function setNetwork(state: { isConnected: boolean | null; details?: object }): void {
  const listeners = jest.mocked(NetInfo.addEventListener).mock.calls;
  act(() => listeners.forEach(([listener]) => listener(state as NetInfoState)));
}

export function openUrl(url: string): void {
  const listeners = jest.mocked(Linking.addEventListener).mock.calls;
  act(() => listeners.forEach(([, listener]) => listener({ url })));
}

/** Android hands Back to the topmost dialog, and to the app only when there is none. */
export function pressBack(): void {
  const dialog = nativeViews('Modal').at(-1);
  act(() => void (dialog ? dialog.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
}

export function longPress(element: ReactTestInstance): void {
  fireEvent(element, 'pressIn');
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  act(() =>
    fireGestureHandler(
      gesture,
      [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state })),
    ),
  );
}

export const refreshControl = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!;
