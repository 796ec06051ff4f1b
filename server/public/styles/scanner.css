.viewfinder {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 24px 16px 40px;
  background: var(--navy-gradient);
  clip-path: inset(0);
  color: #fff;
  text-align: center;
}
.viewfinder:not([hidden]) + .hero {
  display: none;
}
.viewfinder video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.viewfinder h1 {
  z-index: 1;
  max-width: 17em;
  margin-bottom: 8px;
  font-size: 1.125rem;
}
.viewfinder [role='status'] {
  z-index: 1;
}
.viewfinder .pill {
  font-weight: 400;
}
.viewfinder .pill.inverted {
  background: #fff;
  color: #151d4f;
  font-weight: 600;
}

/* The shadow dims the picture around the frame, so that the text stays readable. */
.frame {
  position: relative;
  display: grid;
  place-items: center;
  width: clamp(150px, 30vh, 256px);
  border-radius: 12%;
  background: #ffffff14;
  box-shadow: 0 0 0 100vmax #151d4fb3;
}
.frame svg {
  width: 100%;
  fill: none;
  stroke: #f97316;
  stroke-linecap: round;
  stroke-width: 6;
}

/* One filled button at a time: Scan their card, or Verify when there is no script. */
#scan-controls:not([hidden]) + form .button,
.viewfinder:not([hidden]) ~ .sheet .button {
  --button-text: var(--primary);
  background: var(--primary-tint);
}

@media (min-width: 600px) {
  .viewfinder {
    padding-bottom: 88px;
  }
  .viewfinder video {
    object-fit: contain;
  }
}
