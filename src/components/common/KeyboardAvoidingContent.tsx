import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

const FILL_STYLE = { flex: 1 };

interface KeyboardAvoidingContentProps {
  children: ReactNode;
}

/** Shrinks to the space above the keyboard. It must be the direct child of `Screen`. */
export function KeyboardAvoidingContent({ children }: KeyboardAvoidingContentProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
      {children}
    </KeyboardAvoidingView>
  );
}
