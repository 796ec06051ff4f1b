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
  gap: 16px;
  padding: 20px 16px 8px;
}
.home footer {
  padding: 12px 16px 16px;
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
}

.introduction {
  display: flex;
  flex-direction: column;
  align-items: center;
  max-width: min(100%, 40rem);
  margin: auto;
}
.introduction .logo {
  --size: 88px;
  margin: 32px 0 8px;
  border-radius: 16px;
}
.introduction h1 {
  max-width: 100%;
  margin: 12px 0 4px;
  font-size: 1.5rem;
  line-height: 1.33;
}
.introduction h1 span {
  display: block;
}
.introduction h1.small span {
  font-size: 0.75em;
}

.tagline {
  max-width: 22em;
  color: #c9d0ee;
}

.illustration {
  max-width: min(100%, 280px);
  height: clamp(120px, 100svh - 660px, 240px);
}

.tips {
  display: grid;
  gap: 12px;
  padding-top: 16px;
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
  .introduction .logo {
    --size: 64px;
    margin: 12px 0 0;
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
  .introduction h1 {
    font-size: 2rem;
  }
  .tagline {
    font-size: 1rem;
  }
}
