.person {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
}

.avatar {
  --size: 120px;
  border-radius: 16px;
  font-size: calc(var(--size) * 0.35);
}
.avatar img::after {
  padding: 4px 8px 20px;
  font-size: calc(var(--size) * 0.1);
  font-weight: 400;
}

summary::-webkit-details-marker {
  display: none;
}

.zoom .icon {
  position: absolute;
  right: 4px;
  bottom: 4px;
  width: 24px;
  height: 24px;
  padding: 5px;
  border-radius: 50%;
  background: #0b1020a3;
  color: #fff;
}
.photo[open],
.photo[open] .avatar,
.photo[open] img {
  position: relative;
  width: 100%;
  height: auto;
  font-size: 0;
}
.photo[open] img {
  min-height: var(--size);
  max-height: 70vh;
  object-fit: contain;
}
.photo[open] .icon:first-child,
.photo:not([open]) .icon:last-child,
.spinner:not([hidden]) ~ .zoom {
  display: none;
}

h2 {
  font-size: 1rem;
  line-height: 1.4;
}

/* Wraps under the photo when its longest word does not fit beside it. */
.identity {
  flex: auto;
  width: min-content;
}
.identity.medium h2 {
  font-size: 1.125rem;
}
.identity.large h2 {
  font-size: 1.5rem;
}
.identity.large .role {
  font-size: 1rem;
}
.identity .public-id {
  margin-top: 4px;
  font-size: 0.75rem;
  white-space: nowrap;
}

.company {
  display: grid;
  grid-template-columns: 44px 1fr;
  gap: 12px;
}

.company h2.small {
  font-size: inherit;
}

.domain summary {
  position: relative;
  display: flex;
  gap: 4px;
  margin: -12px 0;
  padding: 12px 0;
  color: var(--text-secondary);
}
.domain.confirmed summary {
  color: var(--primary);
}
.domain .icon {
  width: 1rem;
}
/* The margins cancel out on one line, and clip the separator when the verdict wraps. */
.domain summary > span {
  overflow: hidden;
}
.address {
  margin-right: 0.45em;
  /* WebKit rejects a style in the text-decoration shorthand. */
  text-decoration-line: underline;
  text-decoration-style: dotted;
  text-underline-offset: 3px;
}
.confirmed .address {
  font-weight: 600;
}
.verdict {
  display: inline-block;
  margin-left: -0.45em;
  color: var(--text-secondary);
}

.domain-help {
  display: grid;
  gap: 8px;
  margin: 12px 0 0 -56px;
  padding: 12px;
  border-radius: 12px;
  background: var(--primary-tint);
}
.domain-help h3 {
  font-size: inherit;
}
.domain-help strong {
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--surface);
  font-size: 1rem;
}

.verdict-card {
  gap: 8px;
  padding: 24px 16px;
  font-size: 1rem;
  text-align: center;
}
.verdict-card .public-id {
  font-size: 1.125rem;
}

dl {
  display: grid;
  gap: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
dl div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
}

@media (max-width: 359px) {
  .avatar {
    --size: 88px;
  }
  .identity.large h2 {
    font-size: 1.125rem;
  }
  .identity.large .role {
    font-size: inherit;
  }
}
