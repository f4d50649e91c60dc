import type { CSSProperties } from 'react';

const PAGE_STYLE: CSSProperties = { flex: 1, display: 'grid', placeItems: 'center', background: '#DADDD5' };
const FRAME_STYLE: CSSProperties = {
  width: 390,
  height: 'min(844px, 100vh - 48px)',
  border: '10px solid #111714',
  borderRadius: 54,
  boxShadow: '0 24px 60px rgba(17, 23, 20, 0.25)',
};

/** Loads this page again in a phone-sized iframe, so that the app measures a phone-sized window. */
export function PhoneFrame() {
  return (
    <div style={PAGE_STYLE}>
      <iframe title="Corporate Card" src={window.location.href} allow="clipboard-write" style={FRAME_STYLE} />
    </div>
  );
}
