import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import CanvasPad from 'signature_pad';

import { toPointGroups, toSignature } from '../../../src/device/components/signatureData';

const PIXEL_RATIO = 2;

/** Draws with signature_pad, the library that the phone runs inside its WebView. */
export function SignaturePad({ ref, initialSignature, onBegin, onChange, style, ...colors }) {
  const canvasRef = useRef(null);
  const padRef = useRef(null);

  useImperativeHandle(ref, () => ({ clear: () => padRef.current.clear() }));

  const createPad = useEffectEvent((canvas) => {
    const pad = new CanvasPad(canvas, { ...colors, throttle: 0 });
    const { dotSize, minWidth, maxWidth, penColor, velocityFilterWeight } = pad;
    const pen = { dotSize, minWidth, maxWidth, penColor, velocityFilterWeight };
    pad.fromData(toPointGroups(initialSignature, pen));
    return pad;
  });
  const reportBegin = useEffectEvent(() => onBegin?.());
  const reportChange = useEffectEvent((pad) =>
    onChange(toSignature(pad.toDataURL('image/png'), pad.toData())),
  );

  useEffect(() => {
    const canvas = canvasRef.current;
    const pad = createPad(canvas);
    padRef.current = pad;
    pad.addEventListener('beginStroke', () => reportBegin());
    pad.addEventListener('endStroke', () => reportChange(pad));

    const observer = new ResizeObserver(() => {
      // A screen lower in the stack has no size.
      if (canvas.clientWidth === 0) return;
      canvas.width = canvas.clientWidth * PIXEL_RATIO;
      canvas.height = canvas.clientHeight * PIXEL_RATIO;
      canvas.getContext('2d').scale(PIXEL_RATIO, PIXEL_RATIO);
      pad.redraw();
    });
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      pad.off();
    };
  }, []);

  return (
    <View testID="signature-pad" style={[{ flex: 1 }, style]}>
      <canvas ref={canvasRef} className="fill" />
    </View>
  );
}
