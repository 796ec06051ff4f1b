#report {
  position: fixed;
  inset: auto 0 0;
  display: none;
  width: 100%;
  max-width: 30rem;
  max-height: calc(100% - 24px);
  margin: 0 auto;
  overflow: auto;
  overscroll-behavior: contain;
  border: 0;
  border-radius: 24px 24px 0 0;
  outline: 0;
  background: var(--surface);
  /* Instead of ::backdrop, which a dialog shown through :target does not have. */
  box-shadow: 0 0 0 100vmax #05070fa3;
  color: inherit;
}
#report[open],
#report:target {
  display: block;
}
#report::backdrop {
  background: none;
}

#report form {
  gap: 0;
  padding: 16px 16px 0;
}
#report header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 4px;
}
#report header h2 {
  font-size: 1.5rem;
}
#report footer {
  display: grid;
  gap: 8px;
  padding: 16px 0;
}
#report .sent {
  display: grid;
  gap: 24px;
  padding: 32px 16px 16px;
}

fieldset {
  margin-top: 16px;
  border: 0;
}

legend {
  max-width: 100%;
  font-weight: 600;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  margin-top: 8px;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  font-size: inherit;
  font-weight: 400;
  cursor: pointer;
}
.choice:active {
  background: var(--primary-tint);
}
.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-tint);
}
.choice input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

@media (min-width: 600px) {
  #report {
    inset: 0;
    height: fit-content;
    margin: auto;
    padding: 8px 8px 0;
    border-radius: 24px;
  }
}
