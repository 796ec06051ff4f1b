.bar {
  padding: 8px 16px;
  background: var(--navy-gradient);
}

.failure {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  padding: 16px;
}
.failure form .muted {
  margin-bottom: 8px;
}

.explanation {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 21rem;
  margin: auto;
  font-size: 1rem;
  line-height: 1.5;
  text-align: center;
  overflow-wrap: anywhere;
}
.explanation .tile {
  --size: 104px;
  border-radius: 50%;
}
.explanation .icon {
  width: 46%;
  height: 46%;
}
.explanation :is(h1, h2) {
  outline: 0;
  font-size: 1.5rem;
  line-height: 1.33;
}
.explanation .card {
  padding: 8px 16px;
  font-size: 1.125em;
}

@media (max-height: 700px) {
  .explanation {
    gap: 8px;
    font-size: 0.875rem;
  }
  .explanation .tile {
    --size: 64px;
  }
  .explanation :is(h1, h2) {
    font-size: 1.125rem;
  }
}

@media (min-width: 600px) {
  .failure {
    flex: none;
    gap: 32px;
    width: min(26rem, 100%);
    margin: auto;
  }
}
