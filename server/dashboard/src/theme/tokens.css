:root {
  --color-background: #f7f8fc;
  --color-surface: #ffffff;
  --color-border: #e5e7eb;
  --color-text: #111827;
  --color-text-secondary: #5b6474;
  --color-primary: #1e2b6b;
  --color-on-primary: #ffffff;
  --color-primary-tint: #eef1fb;
  --color-success: #166534;
  --color-success-tint: #dcfce7;
  --color-warning: #92400e;
  --color-warning-tint: #fef3c7;
  --color-danger: #b91c1c;
  --color-danger-tint: #fee2e2;

  --color-accent: #f97316;
  --color-input-border: #8a93a6;
  --color-hover: color-mix(in srgb, var(--color-primary-tint) 50%, var(--color-surface));
  --color-on-header: #ffffff;
  --color-on-header-secondary: #c9d0ee;
  --color-device: #05070f;
  --color-result-active: #15803d;
  --gradient-header: linear-gradient(160deg, #151d4f, #24347f);
  --gradient-result-active: linear-gradient(160deg, var(--color-result-active), #166534);

  --border: 1px solid var(--color-border);
  --shadow-card: 0 2px 8px rgb(21 29 79 / 4%);
  --shadow-floating: 0 12px 32px rgb(11 16 32 / 22%);
  --control-height: 2.75rem;
}

@media (prefers-color-scheme: dark) {
  :root {
    --color-background: #0b1020;
    --color-surface: #161c32;
    --color-border: #29314f;
    --color-text: #f3f4f6;
    --color-text-secondary: #a3acc2;
    --color-primary: #b4c0ff;
    --color-on-primary: #0b1020;
    --color-primary-tint: #212a4d;
    --color-success: #86efac;
    --color-success-tint: #10321f;
    --color-warning: #fcd34d;
    --color-warning-tint: #3a2a08;
    --color-danger: #fca5a5;
    --color-danger-tint: #3f1518;
    --color-device: #3a4468;
  }
}

@media (pointer: coarse) {
  :root {
    --control-height: 3.25rem;
  }
}
