import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

interface NoteScrollViewProps {
  className: string;
  /** Ends with a `NoteField`. */
  children: ReactNode;
}

/** Keeps the note in view as the keyboard shrinks the screen and the note grows. */
export function NoteScrollView({ className, children }: NoteScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  function scrollToNote(): void {
    if (isKeyboardVisible) scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      className={className}
      contentContainerClassName="w-full max-w-content gap-3 self-center px-4 pb-1"
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToNote}
      onContentSizeChange={scrollToNote}
    >
      {children}
    </ScrollView>
  );
}
