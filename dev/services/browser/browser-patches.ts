import { TextInput } from 'react-native';

export function applyBrowserPatches(): void {
  // BottomSheetTextInput calls this on blur; react-native-web has only the older name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  // The browser's own image dragging would cancel a mouse swipe on a carousel.
  document.addEventListener('dragstart', (event) => event.preventDefault());
  // A multiline input grows with its text on a phone.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );
}
