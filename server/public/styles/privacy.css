.privacy-header {
  padding: 8px 16px 48px;
  background: var(--navy-gradient);
  color: #fff;
}
.privacy-header div {
  max-width: 40rem;
  margin: 16px auto 0;
}
.privacy-header h1 {
  font-size: 2rem;
}
.privacy-header p {
  color: #c9d0ee;
  font-size: 1rem;
}

.privacy {
  line-height: 1.6;
}
.privacy h2 {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.125rem;
  overflow-wrap: anywhere;
}
.privacy h3 {
  font-size: inherit;
}
.privacy a {
  color: var(--primary);
  font-weight: 600;
}
.privacy section {
  scroll-margin-top: 16px;
}
.privacy section:target {
  border-color: var(--primary);
}
.privacy article {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

@media (min-width: 600px) {
  .privacy-header {
    padding-bottom: 80px;
  }
  .sheet.privacy {
    width: min(42rem, 100%);
  }
}
