import { useImperativeHandle, useRef, useState } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';

import { toPointGroups, toSignature } from './signatureData';

const PEN_SIZES = { dotSize: 2, minWidth: 1, maxWidth: 3 };

const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none; border-radius: 0; box-shadow: none;
  }
  .m-signature-pad--footer { display: none; }
`;

// The library erases its background whenever an empty canvas is resized, also at load, and a
// transparent PNG is unreadable in a dark image viewer. This observer runs after the library's.
const createBackgroundScript = (color) => `
  new ResizeObserver(([{ target }]) => {
    const context = target.getContext('2d');
    context.save();
    context.globalCompositeOperation = 'destination-over';
    context.fillStyle = ${JSON.stringify(color)};
    context.fillRect(0, 0, target.width, target.height);
    context.restore();
  }).observe(document.querySelector('canvas'));
  true;
`;

export function SignaturePad({ ref, initialSignature, onBegin, onChange, style, ...colorProps }) {
  // A change of colour would reload the page and erase the pad.
  const [{ penColor, backgroundColor }] = useState(colorProps);
  const canvasRef = useRef(null);
  const pointGroupsRef = useRef(toPointGroups(initialSignature, { ...PEN_SIZES, color: penColor }));
  // The page answers asynchronously, so the export of a stroke can arrive after `clear()`.
  const hasNewStrokesRef = useRef(false);

  useImperativeHandle(ref, () => ({
    clear() {
      hasNewStrokesRef.current = false;
      pointGroupsRef.current = [];
      canvasRef.current.clearSignature();
    },
  }));

  function handleBegin() {
    hasNewStrokesRef.current = true;
    onBegin?.();
  }

  // The answers arrive in this order, in `handleData` and `handleImage`.
  function requestExport() {
    canvasRef.current.getData();
    canvasRef.current.readSignature();
  }

  function handleData(json) {
    if (hasNewStrokesRef.current) pointGroupsRef.current = JSON.parse(json);
  }

  function handleImage(dataUrl) {
    if (hasNewStrokesRef.current) onChange(toSignature(dataUrl, pointGroupsRef.current));
  }

  function restoreStrokes() {
    canvasRef.current.fromData(pointGroupsRef.current);
    if (hasNewStrokesRef.current) requestExport();
  }

  return (
    <SignatureCanvas
      ref={canvasRef}
      {...PEN_SIZES}
      penColor={penColor}
      backgroundColor={backgroundColor}
      webStyle={PAGE_STYLE}
      style={style}
      nestedScrollEnabled
      onLoadEnd={restoreStrokes}
      onBegin={handleBegin}
      onEnd={requestExport}
      onGetData={handleData}
      onOK={handleImage}
      webviewProps={{
        injectedJavaScript: createBackgroundScript(backgroundColor),
        // Android may end the WebView's renderer under memory pressure, which leaves a dead pad.
        onRenderProcessGone: () => canvasRef.current.reinitialize(),
      }}
    />
  );
}
