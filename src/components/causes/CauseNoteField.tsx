import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Field } from '@/components/ui/Field';
import { TEXT_LIMITS } from '@/domain/input-schemas';
import { useStores } from '@/providers/AppProvider';

interface CauseNoteFieldProps {
  label: string;
  initialNote: string;
  /** Called with the changed note when typing ends, however it ends. */
  onFinish: (note: string) => void;
}

/** A note without a Confirm button. The rhythm sheet waits while it is being typed. */
export function CauseNoteField({ label, initialNote, onFinish }: CauseNoteFieldProps): ReactNode {
  const { deviceStore, rhythmPromptStore } = useStores();
  const { setTyping } = rhythmPromptStore.getState();
  const [note, setNote] = useState(initialNote);
  const unsavedNoteRef = useRef<string | null>(null);

  function changeNote(text: string): void {
    unsavedNoteRef.current = text;
    setNote(text);
    setTyping(true);
  }

  function finishNote(): void {
    if (unsavedNoteRef.current !== null) onFinish(unsavedNoteRef.current);
    unsavedNoteRef.current = null;
    setTyping(false);
  }

  // No blur event follows when Android hides the keyboard, the app is left or the field unmounts.
  const handleInterruption = useEffectEvent(finishNote);
  useEffect(() => {
    const keyboardSubscription = Keyboard.addListener('keyboardDidHide', () =>
      handleInterruption(),
    );
    const unsubscribeFromDevice = deviceStore.subscribe(({ isInForeground }) => {
      if (!isInForeground) handleInterruption();
    });
    return () => {
      keyboardSubscription.remove();
      unsubscribeFromDevice();
      handleInterruption();
    };
  }, [deviceStore]);

  return (
    <Field
      label={label}
      isLabelHidden
      placeholder="What was assessed?"
      value={note}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      // There is no Confirm at which longer text could be rejected.
      maxLength={TEXT_LIMITS.note}
      characterLimit={TEXT_LIMITS.note}
      onChangeText={changeNote}
      onFocus={() => setTyping(true)}
      onBlur={finishNote}
    />
  );
}
