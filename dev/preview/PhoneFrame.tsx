import type { CSSProperties, ReactElement } from 'react';

/** Loads this page again in a phone-sized iframe, so that modals and window sizes match a phone. */
export function PhoneFrame(): ReactElement {
  return (
    <main style={pageStyle}>
      <iframe
        title="Sentby"
        src={window.location.href}
        allow="clipboard-write"
        style={phoneStyle}
      />
    </main>
  );
}

const pageStyle: CSSProperties = {
  flex: 1,
  display: 'grid',
  placeItems: 'center',
  background: '#E3E6F0',
};

const phoneStyle: CSSProperties = {
  width: 390,
  height: 'min(844px, 100vh - 48px)',
  border: '10px solid #0B1020',
  borderRadius: 48,
  background: '#0B1020',
  boxShadow: '0 24px 64px rgba(21, 29, 79, 0.3)',
};
