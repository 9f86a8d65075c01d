import type { TextInputProps } from 'react-native';

/** An `onKeyPress` that sends on Ctrl+Enter or ⌘+Enter. Only a browser reports those keys. */
export function sendShortcut(send: () => void): TextInputProps['onKeyPress'] {
  return (event) => {
    const { key, ctrlKey, metaKey, isComposing }: Partial<KeyboardEvent> = event.nativeEvent;
    // While a Hangul syllable is being composed, Enter comes twice.
    if (key !== 'Enter' || !(ctrlKey || metaKey) || isComposing) return;
    event.preventDefault();
    send();
  };
}
