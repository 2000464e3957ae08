import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Markdown, type MarkdownProps } from './Markdown';

function renderMarkdown(props: MarkdownProps) {
  render(<Markdown {...props} />, { wrapper: GestureHandlerRootView });
}

test('marks a heading for screen readers', () => {
  renderMarkdown({ text: '## Decision' });

  expect(screen.getByRole('heading', { name: 'Decision' })).toBeOnTheScreen();
});

test('reports the address of a pressed link', async () => {
  const onLinkPress = jest.fn();
  renderMarkdown({ text: 'Read [the docs](https://example.com/docs).', onLinkPress });

  await userEvent.press(screen.getByRole('link', { name: 'the docs' }));

  expect(onLinkPress).toHaveBeenCalledWith('https://example.com/docs');
});

test('copies code without its fence', async () => {
  const onCopyCode = jest.fn();
  renderMarkdown({ text: '```sql\nSELECT 1;\n```', onCopyCode });

  await userEvent.press(screen.getByRole('button', { name: 'Copy code' }));

  expect(onCopyCode).toHaveBeenCalledWith('SELECT 1;');
});

test('lays out an Arabic paragraph from right to left', () => {
  renderMarkdown({ text: 'مرحبا بالعالم' });

  expect(screen.getByText('مرحبا بالعالم')).toHaveStyle({
    writingDirection: 'rtl',
    textAlign: 'right',
  });
});

test('gives bold CJK text a font that has a bold weight', () => {
  renderMarkdown({ text: '**注意：**正文' });

  expect(screen.getByText('注意：')).toHaveStyle({ fontWeight: '700' });
});

test('draws a formula with its TeX as the label', async () => {
  renderMarkdown({ text: 'Area: $x^2$' });

  expect(await screen.findByRole('img', { name: 'x^2' })).toBeOnTheScreen();
});

test('renders citations outside code only', async () => {
  const renderCitation = (citationNumber: number) => <Text>Source {citationNumber}</Text>;

  renderMarkdown({ text: 'Fact.[^1] `[^2]`\n\n```\n[^3]\n```', renderCitation });

  expect(await screen.findByText(/^Source \d$/)).toHaveTextContent('Source 1');
});

test('renders only the last block when a token arrives', () => {
  const renderCitation = jest.fn(() => null);
  const text = 'First.[^1]\n\n- Second.[^2]\n- Third.[^3] More';
  renderMarkdown({ text, isStreaming: true, renderCitation });
  renderCitation.mockClear();

  screen.rerender(<Markdown text={`${text} text`} isStreaming renderCitation={renderCitation} />);

  expect(renderCitation.mock.calls).toEqual([[3]]);
});

describe('a new recyclingKey', () => {
  const CODE = '```sql\nSELECT 1;\n```';

  test('clears the confirmation of a copy', async () => {
    const props = { text: CODE, onCopyCode: jest.fn() };
    renderMarkdown({ ...props, recyclingKey: 'first' });
    await userEvent.press(screen.getByRole('button', { name: 'Copy code' }));

    screen.rerender(<Markdown {...props} recyclingKey="second" />);

    expect(screen.getByRole('button', { name: 'Copy code' })).toBeOnTheScreen();
  });

  test('scrolls a code block back to its start', () => {
    renderMarkdown({ text: CODE, recyclingKey: 'first' });
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { x: 80 } } });

    screen.rerender(<Markdown text={CODE} recyclingKey="second" />);

    expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ x: 0, animated: false });
  });

  test('reuses no transformed SVG view for a glyph without a transform', async () => {
    renderMarkdown({ text: '$\\frac{a}{b}$', recyclingKey: 'first' });
    const fraction = await screen.findByRole('img');
    const transformedViews = fraction.findAll((view) => view.props.matrix);

    screen.rerender(<Markdown text="$x^2$" recyclingKey="second" />);

    const staleViews = screen
      .getByRole('img')
      .findAll((view) => !view.props.matrix && transformedViews.includes(view));
    expect(staleViews.map((view) => view.type)).toEqual([]);
  });

  test('resolves a repeated paragraph with the link definitions of the new text', () => {
    const props = { text: 'Read [the docs].', onLinkPress: jest.fn() };
    renderMarkdown({ ...props, recyclingKey: 'first' });
    const text = `${props.text}\n\n[the docs]: https://example.com/docs`;

    screen.rerender(<Markdown {...props} text={text} recyclingKey="second" />);

    expect(screen.getByRole('link', { name: 'the docs' })).toBeOnTheScreen();
  });
});
