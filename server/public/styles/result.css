.status {
  position: relative;
  padding: 24px 16px 40px;
  color: #fff;
  font-size: 1rem;
  text-align: center;
}
.status.success {
  --emblem: #166534;
  background: linear-gradient(160deg, #15803d, #166534);
}
.status.warning {
  --emblem: #92400e;
  background: linear-gradient(160deg, #fbbf24, #f59e0b);
  color: #3b1f02;
}
.status.danger {
  --emblem: #b91c1c;
  background: linear-gradient(160deg, #c81e1e, #991b1b);
}
.status h1 {
  font-size: min(2rem, 40px);
  line-height: 1.25;
}
.status .summary {
  display: -webkit-box;
  max-width: 40rem;
  margin: auto;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.headline {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
}

.emblem {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 50%;
  width: 60px;
  height: 60px;
  background: #fff;
  box-shadow: 0 0 0 6px #ffffff42;
  color: var(--emblem);
}
.emblem .icon {
  width: 56%;
  height: 56%;
}
.status .close {
  position: absolute;
  top: 12px;
  left: 16px;
  background: #ffffff29;
  color: inherit;
}

.other-company .headline {
  flex-direction: column;
}
.other-company bdi {
  display: block;
  max-width: 40rem;
}
.other-company h1 {
  max-width: 100%;
}
.other-company h1.medium {
  font-size: 1.5rem;
}
.other-company h1.small bdi {
  font-size: 1.125rem;
}

.sheet .actions {
  margin-top: auto;
}

.check-time {
  color: var(--text-secondary);
  text-align: center;
}

/*
 * Without JavaScript, two delayed animations replace the result with #out-of-date.
 * scripts/outOfDate.ts has the same lifetime. It removes .css-timeout, and later the result.
 */
#result + #out-of-date {
  height: 0;
  overflow: hidden;
  visibility: hidden;
}
.css-timeout {
  overflow: hidden;
  animation: collapse 0s 120s forwards;
}
.css-timeout + #out-of-date {
  animation: expand 0s 120s forwards;
}

@keyframes collapse {
  to {
    height: 0;
    min-height: 0;
    visibility: hidden;
  }
}

@keyframes expand {
  to {
    height: auto;
    visibility: visible;
  }
}

@media (max-height: 700px) {
  .status {
    padding: 16px 16px 36px;
    font-size: 0.875rem;
  }
  .status h1 {
    font-size: 26px;
  }
  .headline {
    flex-direction: row;
    margin-bottom: 10px;
  }
  .emblem {
    width: 36px;
    height: 36px;
    box-shadow: 0 0 0 4px #ffffff42;
  }
}

@media (min-width: 600px) {
  .status {
    padding: 5vh 16px 88px;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .emblem {
    animation: scale-in 0.28s cubic-bezier(0.3, 1.6, 0.6, 1);
  }
}

@keyframes scale-in {
  from {
    transform: scale(0.6);
  }
}
