form,
.stack,
.actions {
  display: grid;
  gap: 8px;
}

.button {
  --button-text: var(--on-primary);
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 99px;
  background: var(--primary);
  color: var(--button-text);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
}
.button > span:not(.icon) {
  display: flex;
  align-items: center;
  gap: inherit;
}
.button.secondary {
  --button-text: var(--primary);
  border-color: var(--border);
  background: var(--surface);
}

[aria-busy] .button {
  color: transparent;
}
.spinner,
[aria-busy] .button::after {
  content: '';
  position: absolute;
  box-sizing: border-box;
  width: 24px;
  height: 24px;
  border: 2px solid var(--button-text, currentColor);
  border-top-color: transparent;
  border-radius: 50%;
}

.link {
  display: inline-flex;
  align-items: center;
  justify-self: start;
  gap: 4px;
  margin: -12px 0;
  padding: 12px 0;
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}
.link .icon {
  width: 1rem;
}

.link.subtle {
  color: var(--text-secondary);
  font-weight: 400;
  text-decoration: underline;
  text-underline-offset: 3px;
}

.footer-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px;
  padding: 12px 0;
  text-align: center;
}

.close {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
}
.close .icon {
  width: 24px;
  height: 24px;
}

a,
button,
summary {
  cursor: pointer;
}
a:active,
button:active,
summary:active {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.brand:focus-visible,
.status .close:focus-visible {
  outline-color: currentColor;
}

label {
  font-size: 1rem;
}

.field {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.field .button {
  flex-grow: 1;
}

.field input {
  flex: 99 1 11rem;
  width: 0;
  min-height: 52px;
  padding: 0 18px;
  border: 1px solid #8a93a6;
  border-radius: 99px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  letter-spacing: min(0.3vw, 1.5px);
  text-transform: uppercase;
}
.field input::placeholder {
  color: var(--text-secondary);
  font-weight: 400;
  opacity: 1;
}
.field input:focus-visible {
  outline-offset: -1px;
}
.field input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
}

.notice {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: 12px;
  background: var(--primary-tint);
  color: var(--primary);
  overflow-wrap: anywhere;
}
.notice strong {
  display: block;
}
.notice.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.notice.danger {
  background: var(--danger-tint);
  color: var(--danger);
}

@media (hover: hover) {
  .button:hover {
    box-shadow: 0 0 0 3px #8a93a655;
  }
  .link:hover {
    text-decoration: underline;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .spinner,
  [aria-busy] .button::after {
    animation: spin 0.8s linear infinite;
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
