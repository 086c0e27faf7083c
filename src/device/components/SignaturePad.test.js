import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { SignaturePad } from './SignaturePad';

const mockInjectJavaScript = jest.fn();

// react-native-signature-canvas runs unchanged; only the native view under it is replaced.
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return <View testID="web-view" {...props} />;
  }
  return { WebView };
});

const STROKES = [[{ x: 10, y: 20 }]];
const EXPORT_MESSAGES = ['[{"points":[{"x":10,"y":20,"time":5}]}]', 'data:image/png;base64,AAEC'];

const emitEvent = (name, event) => fireEvent(screen.getByTestId('web-view'), name, event);
const postMessages = (...messages) =>
  messages.forEach((data) => emitEvent('message', { nativeEvent: { data } }));
const RESTORE_SCRIPT = expect.stringMatching(/^fromData\(.*"x":10,"y":20/);

function renderPad(props) {
  const padProps = { ref: createRef(), onChange: jest.fn(), ...props };
  render(<SignaturePad penColor="black" backgroundColor="white" {...padProps} />);
  emitEvent('loadEnd');
  return padProps;
}

beforeEach(() => mockInjectJavaScript.mockClear());

test('reports the image and the strokes after a stroke', () => {
  const { onChange } = renderPad();

  postMessages('BEGIN', 'END', ...EXPORT_MESSAGES);

  expect(onChange.mock.calls).toEqual([[{ pngBase64: 'AAEC', strokes: STROKES }]]);
});

test('drops an export that arrives after the pad was cleared', () => {
  const { ref, onChange } = renderPad();
  postMessages('BEGIN', 'END');

  act(() => ref.current.clear());
  postMessages(...EXPORT_MESSAGES);

  expect(onChange).not.toHaveBeenCalled();
});

test('draws the signature of a draft when the page has loaded', () => {
  renderPad({ initialSignature: { pngBase64: 'AAEC', strokes: STROKES } });

  expect(mockInjectJavaScript).toHaveBeenCalledWith(RESTORE_SCRIPT);
});

test('draws the strokes again in a new page after the renderer has ended', () => {
  renderPad();
  postMessages('BEGIN', 'END', ...EXPORT_MESSAGES);
  const endedWebView = screen.getByTestId('web-view');

  emitEvent('renderProcessGone');
  emitEvent('loadEnd');

  expect(screen.getByTestId('web-view') === endedWebView).toBe(false);
  expect(mockInjectJavaScript).toHaveBeenCalledWith(RESTORE_SCRIPT);
});
