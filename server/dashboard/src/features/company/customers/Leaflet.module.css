/* Paper is white in both color schemes. No meaning depends on a hue or a background fill. */
.leaflet {
  --color-ink: #111827;
  --color-heading-ink: #151d4f;
  container-type: size;
  aspect-ratio: 148 / 210;
  overflow: hidden;
  background: white;
  color: var(--color-ink);
}

/* Every length is in em, so this font size scales the whole page. It is 14 pt on A5. */
.content {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 0.4em;
  height: 100%;
  padding: 2.25em 2.25em 2em;
  font-size: 3.35cqw;
  font-weight: 500;
  line-height: 1.35;

  :is(p, ol, dl) {
    margin: 0;
  }

  b {
    font-weight: 700;
  }

  li {
    display: flex;
    align-items: center;
    gap: 0.75em;
  }
}

.company {
  display: flex;
  align-items: center;
  gap: 0.75em;
  font-size: 1.08em;
  font-weight: 600;
  line-height: 1.2;

  img {
    flex: none;
    width: 2.8em;
    height: 2.8em;
    padding: 0.3em;
    border: 0.06em solid var(--color-input-border);
    border-radius: 0.7em;
    object-fit: contain;
  }
}

.headline {
  color: var(--color-heading-ink);
  font-size: 2.15em;
  font-weight: 700;
  line-height: 1.18;
}

.steps {
  display: grid;
  gap: 0.55em;
  padding: 0;
  font-size: 1.08em;
  counter-reset: step;

  li::before {
    content: counter(step);
    counter-increment: step;
    display: grid;
    flex: none;
    place-items: center;
    width: 2em;
    height: 2em;
    border: 0.14em solid;
    border-radius: 50%;
    color: var(--color-heading-ink);
    font-weight: 700;
  }
}

.codeBox {
  display: grid;
  flex: none;
  grid-template-columns: 11.75em 1fr;
  align-items: center;
  overflow: hidden;
  border: 0.14em solid var(--color-heading-ink);
  border-radius: 1em;

  img {
    width: 100%;
    aspect-ratio: 1;
  }
}

.advice {
  padding: 0.75em 1em 0 0.25em;

  dt {
    display: flex;
    align-items: center;
    gap: 0.35em;
    color: var(--color-heading-ink);
    font-weight: 700;
  }

  dd {
    margin: 0.15em 0 0.9em;
    font-size: 0.88em;
  }
}

.link {
  grid-column: 1 / -1;
  padding: 0.6em 1em;
  border-top: 0.08em solid var(--color-input-border);
  font-size: 0.85em;
  text-align: center;
}

.footer {
  font-size: 0.75em;
  text-align: center;
}
