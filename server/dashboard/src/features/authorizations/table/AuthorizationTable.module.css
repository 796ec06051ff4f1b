.list {
  display: flex;
  flex-direction: column;
  outline: none;
}

.sortButton {
  display: flex;
  align-items: center;
  gap: 0.25rem;
  width: 100%;
  margin-block: -0.75rem;
  padding-block: 0.75rem;
  border-radius: var(--mantine-radius-sm);
  font: inherit;
  outline-offset: -2px;

  &:hover,
  [aria-sort] > & {
    color: var(--color-text);
  }
}

.row {
  cursor: pointer;

  &:hover,
  &:has(:checked) {
    background: var(--color-hover);
  }

  &:has([aria-current]) {
    background: var(--color-primary-tint);

    .avatar > span {
      background: var(--color-surface);
    }
  }
}

.name {
  display: block;
  width: fit-content;
  max-width: 100%;
  color: inherit;
}

.reviewButton {
  height: auto;
  min-height: 1.5rem;
  padding: 0;
  border: 0;
  border-radius: var(--mantine-radius-sm);
  font-weight: 500;

  span {
    gap: 0.1875rem;
    line-height: 1rem;
    text-align: start;
    text-decoration: underline;
    white-space: normal;
  }
}

.selectionColumn {
  position: relative;
  width: 3.125rem;
}

.roleColumn {
  width: 19%;
}

.statusColumn {
  width: 10rem;
}

.idColumn {
  width: 9.25rem;
  white-space: nowrap;
}

.issuedColumn,
.expiresColumn {
  width: 7.25rem;
  color: var(--color-text-secondary);
}

.inlineRole,
.inlineId,
.inlineExpiry {
  display: none;
}

@container page (width < 64rem) {
  .issuedColumn {
    display: none;
  }
}

/* The ID moves under the role, so that rows keep their height beside the detail panel. */
@container page (width < 56rem) {
  .idColumn {
    display: none;
  }

  .inlineId {
    display: block;
  }

  .roleColumn {
    width: 24%;
  }
}

@container page (width < 44rem) {
  .expiresColumn {
    display: none;
  }

  .inlineExpiry:not(:empty) {
    display: block;
  }
}

@container page (width < 35rem) {
  .roleColumn {
    display: none;
  }

  .inlineRole {
    display: block;
  }
}

@container page (width < 27rem) {
  .avatar {
    display: none;
  }

  .selectionColumn {
    width: 2.75rem;
  }

  .statusColumn {
    width: 6.75rem;
    padding-right: 0.5rem;
  }
}
