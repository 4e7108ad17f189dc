import { AppState, Keyboard, Platform, type TextInput } from 'react-native';

/** Moves the cursor between a form's fields. */
export class Cursor<Field extends string> {
  private readonly inputs = new Map<Field, TextInput | null>();
  private frame = 0;

  register(field: Field, input: TextInput | null): void {
    this.inputs.set(field, input);
  }

  move(field: Field): void {
    cancelAnimationFrame(this.frame);
    this.inputs.get(field)?.focus();
  }

  /** Android runs a focus command before it mounts, fills or closes the views of the same commit, so a frame passes first. */
  moveWhenDrawn(field: Field): void {
    cancelAnimationFrame(this.frame);
    // In a browser the views are ready as soon as React has committed, and a frame's wait could lose a key.
    if (Platform.OS === 'web') return queueMicrotask(() => this.move(field));
    this.frame = requestAnimationFrame(() => (this.frame = requestAnimationFrame(() => this.move(field))));
  }

  remove(): void {
    cancelAnimationFrame(this.frame);
    Keyboard.dismiss();
  }

  /** Android gives no keyboard to a window that is behind a sheet or a print dialog, so it is asked again on return. */
  watch(): () => void {
    const askAgain = (): void => {
      const input = [...this.inputs.values()].find((each) => each?.isFocused());
      if (Keyboard.isVisible()) return;
      // React Native passes over a focus for the field that has it.
      input?.blur();
      input?.focus();
    };
    const listener = Platform.OS === 'android' ? AppState.addEventListener('focus', askAgain) : undefined;
    return () => {
      cancelAnimationFrame(this.frame);
      listener?.remove();
    };
  }
}
