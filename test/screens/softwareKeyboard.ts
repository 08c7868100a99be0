/** A stand-in for the software keyboard, which Keyboard.dismiss hides and useKeyboardState follows. */
import { act } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { type IKeyboardState, useKeyboardState } from 'react-native-keyboard-controller';

const listeners = new Set<() => void>();
let isVisible = false;

function setVisibility(newVisibility: boolean): void {
  isVisible = newVisibility;
  listeners.forEach((listener) => listener());
}

function addKeyboardListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function isKeyboardVisible(): boolean {
  return isVisible;
}

export function showKeyboard(): Promise<void> {
  return act(async () => {
    setVisibility(true);
    DeviceEventEmitter.emit('keyboardWillShow', {});
  });
}

function useStandInState(selectState?: (state: IKeyboardState) => unknown): unknown {
  const state = {
    isVisible: useSyncExternalStore(addKeyboardListener, isKeyboardVisible),
  } as IKeyboardState;
  return selectState ? selectState(state) : state;
}

/** Call it before rendering. The keyboard starts hidden. */
export function installSoftwareKeyboard(): void {
  isVisible = false;
  jest.mocked(useKeyboardState).mockImplementation(useStandInState);
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => setVisibility(false));
}
