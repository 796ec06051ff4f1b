.home,
.home .sheet {
  background: var(--surface);
}
.home main {
  display: flex;
  flex: 1;
  flex-direction: column;
}
.home .sheet {
  flex: none;
  gap: 20px;
  padding: 20px 16px 8px;
}
.home footer {
  padding: 16px;
  color: var(--text-secondary);
  text-align: center;
}

.hero {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  padding: 8px 16px 48px;
  background: var(--navy-gradient);
  color: #fff;
  text-align: center;
}
.hero .brand {
  align-self: flex-start;
  margin-bottom: auto;
}
.hero h1 {
  margin-top: 16px;
  font-size: 1.5rem;
}
.hero p {
  max-width: 22em;
  margin: 4px 0 auto;
  color: #c9d0ee;
}

.illustration {
  max-width: min(100%, 280px);
  height: clamp(140px, 100svh - 600px, 240px);
}

.tips {
  display: grid;
  gap: 12px;
  padding-top: 20px;
  border-top: 1px solid var(--border);
  color: var(--text-secondary);
}
.tips li {
  display: flex;
  align-items: center;
  gap: 12px;
}
.tips strong {
  display: block;
  color: var(--text);
}

@media (max-height: 600px) {
  .illustration {
    display: none;
  }
}

@media (min-width: 600px) {
  .home {
    background: none;
  }
  .home .sheet {
    margin-bottom: 0;
    padding: 32px;
    border: 1px solid var(--border);
    border-radius: 24px;
    box-shadow: 0 12px 32px #1118271a;
  }
  .home footer {
    padding: 24px;
  }
  .hero {
    padding-bottom: 96px;
  }
  .hero h1 {
    font-size: 2rem;
  }
  .hero p {
    font-size: 1rem;
  }
}
