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

.inlineRole {
  display: none;
}

@container page (width < 64rem) {
  .issuedColumn {
    display: none;
  }
}

@container page (width < 54rem) {
  .expiresColumn {
    display: none;
  }
}

/* The ID is hidden before the role, so that rows keep their height beside the detail panel. */
@container page (width < 44rem) {
  .idColumn {
    display: none;
  }

  .roleColumn {
    width: 24%;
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
