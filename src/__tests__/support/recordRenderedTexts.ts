import {Children, type Component} from 'react';
import {Text, type TextProps} from 'react-native';

/** Returns the content of each `Text` that renders during `action`, without icon glyphs. */
export async function recordRenderedTexts(
  action: () => Promise<void>,
): Promise<string[]> {
  const renderSpy = jest.spyOn(Text.prototype, 'render');
  await action();
  const instances = renderSpy.mock.contexts as Component<TextProps>[];
  renderSpy.mockRestore();

  return instances
    .map(instance => Children.toArray(instance.props.children).join(''))
    .filter(text => /\w/.test(text));
}
