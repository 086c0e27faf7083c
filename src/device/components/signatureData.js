const POINT_INTERVAL_MS = 16;

/** Converts the PNG data URL and the point groups of signature_pad to the app's Signature. */
export function toSignature(dataUrl, pointGroups) {
  return {
    pngBase64: dataUrl.slice(dataUrl.indexOf(',') + 1),
    strokes: pointGroups.map(({ points }) => points.map(({ x, y }) => ({ x, y }))),
  };
}

/** The pad derives the line width from speed, so each restored point needs a time. */
export function toPointGroups(signature, penOptions) {
  return (signature?.strokes ?? []).map((stroke) => ({
    ...penOptions,
    points: stroke.map((point, index) => ({ ...point, time: index * POINT_INTERVAL_MS })),
  }));
}
