form,
.actions {
  display: grid;
  gap: 8px;
}

.button {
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
  color: var(--on-primary);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
}
.button.secondary {
  border-color: var(--border);
  background: var(--surface);
  color: var(--primary);
}

[aria-busy] .button {
  color: transparent;
}
[aria-busy] .button::after {
  content: '';
  position: absolute;
  width: 16px;
  height: 16px;
  border: 2px solid var(--on-primary);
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
.back:focus-visible {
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

input {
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
input::placeholder {
  color: var(--text-secondary);
  font-weight: 400;
  opacity: 1;
}
input:focus-visible {
  outline-offset: -1px;
}
input[aria-invalid] {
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
  [aria-busy] .button::after {
    animation: spin 0.8s linear infinite;
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
