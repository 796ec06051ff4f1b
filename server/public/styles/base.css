/* Two weights only, to stay within the page's 50 kB. */
@font-face {
  font-family: Poppins;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-400-normal.woff2');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-600-normal.woff2');
}
@font-face {
  font-family: Poppins;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-ext-400-normal.woff2');
  unicode-range: U+100-24F;
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-ext-600-normal.woff2');
  unicode-range: U+100-24F;
}

:root {
  color-scheme: light dark;
  --navy-gradient: linear-gradient(160deg, #151d4f, #24347f);
  --background: #f7f8fc;
  --surface: #fff;
  --border: #e5e7eb;
  --text: #111827;
  --text-secondary: #5b6474;
  --primary: #1e2b6b;
  --on-primary: #fff;
  --primary-tint: #eef1fb;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --danger: #b91c1c;
  --danger-tint: #fee2e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1020;
    --surface: #161c32;
    --border: #29314f;
    --text: #f3f4f6;
    --text-secondary: #a3acc2;
    --primary: #b4c0ff;
    --on-primary: #0b1020;
    --primary-tint: #212a4d;
    --warning: #fcd34d;
    --warning-tint: #3a2a08;
    --danger: #fca5a5;
    --danger-tint: #3f1518;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.875rem/1.43 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  text-wrap: pretty;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

h1,
h2,
h3,
strong,
label {
  font-weight: 600;
}

.icon {
  display: grid;
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: currentColor;
}
.icon svg {
  width: 100%;
  height: 100%;
  min-height: 0;
}

.screen {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100svh;
}

.sheet {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  margin-top: -24px;
  padding: 16px;
  border-radius: 24px 24px 0 0;
  background: var(--background);
}

.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 8px #1118270f;
}

.tile {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size, 44px);
  height: var(--size, 44px);
  border-radius: 12px;
  background: var(--primary-tint);
  color: var(--primary);
  font-weight: 600;
}

.tile img {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  color: transparent;
  object-fit: cover;
}
/* Only an image that failed has pseudo-elements. This one covers the broken-image icon. */
.tile img::after {
  content: attr(data-fallback);
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: var(--primary-tint);
  color: var(--primary);
  text-align: center;
}

.logo {
  font-size: calc(var(--size, 44px) * 0.36);
}
/* White in both themes, because transparent logos are designed for a light background. */
.logo img {
  padding: 9%;
  border: 1px solid var(--border);
  background: #fff;
  object-fit: contain;
}

.pill {
  display: flex;
  gap: 6px;
  width: fit-content;
  max-width: 100%;
  margin: 8px auto 0;
  padding: 6px 14px;
  border-radius: 1rem;
  background: #00000042;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: start;
  overflow-wrap: anywhere;
}
.pill .icon {
  width: 1rem;
}
.pill.warning {
  background: #fbbf24;
  color: #3b1f02;
}

.brand {
  display: flex;
  align-items: center;
  gap: 6px;
  width: fit-content;
  max-width: 100%;
  min-height: 44px;
  color: #fff;
  font-size: 18px;
  font-weight: 600;
  text-decoration: none;
}

.brand .logo {
  --size: 36px;
  margin-right: 4px;
  border-radius: 10px;
}
.brand bdi {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.muted {
  color: var(--text-secondary);
}

.public-id {
  font-weight: 600;
  letter-spacing: 1.2px;
}

@media (min-width: 600px) {
  .sheet {
    flex: none;
    width: min(34rem, 100%);
    margin: -64px auto 24px;
    background: none;
  }
}
