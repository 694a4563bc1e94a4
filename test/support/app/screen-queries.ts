import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Returns the texts on screen that match `pattern`, from top to bottom. */
export function listTexts(pattern: RegExp) {
  return screen
    .queryAllByText(pattern)
    .toSorted((first, second) => getTopOffset(first) - getTopOffset(second))
    .map((element) => element.children.join(''));
}

/** A recycling list positions its cells with `top`, whatever their order in the element tree. */
function getTopOffset(element: TestInstance | null): number {
  if (!element) {
    return 0;
  }
  return (StyleSheet.flatten(element.props.style)?.top ?? 0) + getTopOffset(element.parent);
}
