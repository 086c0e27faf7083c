import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const INSETS = { top: 24, right: 0, bottom: 24, left: 0 };

/** Draws Android's edge-to-edge system bars over the app, and reports their insets to it. */
export function SystemBars({ children }) {
  const { width, height } = useWindowDimensions();
  const bars = (
    <div aria-hidden className="system-bars">
      <div className="status-bar" style={{ height: INSETS.top }}>
        <svg width="40" height="12" fill="currentColor">
          <path d="M7 12 0 3a11 11 0 0 1 14 0ZM16 12 28 0v12ZM33 1h2V0h3v1h2v11h-7Z" />
        </svg>
      </div>
      <div className="navigation-bar" style={{ height: INSETS.bottom }} />
    </div>
  );

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      {createPortal(bars, document.body)}
    </SafeAreaFrameContext>
  );
}
