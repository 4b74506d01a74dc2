@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('Inter-Bold.woff2') format('woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url('Inter-ExtraBold.woff2') format('woff2');
}

/* The dark theme of packages/design, on black, which is transparent on a lens. */
:root {
  --text: #f7fafc;
  --text-secondary: #b8c4cc;
  --text-muted: #8d9aa5;
  --accent: #7dd3fc;
  --on-accent: #0a1117;
  --danger: #f87171;
  --warning: #fbbf24;
  font:
    700 clamp(0.875rem, min(3.6vw, 8vh), 2rem) / 1.3 Inter,
    system-ui,
    sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}

body {
  display: grid;
  place-items: center;
  min-height: 100vh;
  background: #000;
  color: var(--text);
}

main {
  width: 100%;
  min-width: 0;
  max-width: 30rem;
  padding: 1.25rem 1.5rem;
}

.icons {
  position: absolute;
  width: 0;
  height: 0;
}

#card {
  --tint: var(--text-secondary);
  display: grid;
  grid-template-columns: 100%;
  gap: 1.5rem;
}
#card[data-state='user'] {
  --tint: var(--accent);
}
#card[data-state='stale'] {
  --tint: var(--warning);
}
#card[data-state='skeptic'] {
  --tint: #f9a8d4;
}
#card[data-state='builder'] {
  --tint: #fdba74;
}
#card[data-state='strategist'] {
  --tint: #c4b5fd;
}
#card[data-state='humanist'] {
  --tint: #6ee7b7;
}
#card[data-state='explorer'] {
  --tint: #fde047;
}

#title {
  overflow: hidden;
  color: var(--text-secondary);
  font-size: 1rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.speaker {
  display: flex;
  align-items: center;
  gap: 1rem;
  color: var(--tint);
}

.avatar {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 3.2rem;
  height: 3.2rem;
}

.avatar::before {
  position: absolute;
  inset: 0;
  border-radius: 50%;
  background: currentColor;
  content: '';
  opacity: 0.2;
}

.avatar svg {
  width: 1.6rem;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2.1;
}
.solid {
  fill: currentColor;
  stroke-width: 1.5;
}

#headline {
  font-size: 2.2rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.1;
}

.waveform {
  display: none;
  align-items: center;
  gap: 0.14rem;
}
.is-speaking .waveform {
  display: flex;
}

.waveform i {
  width: 0.17rem;
  height: 0.6rem;
  border-radius: 1rem;
  background: currentColor;
  animation: pulse 600ms ease-in-out infinite alternate;
}

.waveform i:nth-child(2) {
  height: 1.3rem;
  animation-delay: -200ms;
}
.waveform i:nth-child(3) {
  height: 0.9rem;
  animation-delay: -500ms;
}
.waveform i:nth-child(4) {
  height: 1.6rem;
  animation-delay: -350ms;
}

@keyframes pulse {
  to {
    transform: scaleY(0.55);
  }
}

@media (prefers-reduced-motion: reduce) {
  .waveform i {
    animation: none;
  }
}

.facts {
  display: flex;
  justify-content: space-between;
  gap: 1rem;
  min-height: 1.3rem;
  font-variant-numeric: tabular-nums;
}
#card[data-state='stale'] .facts {
  color: var(--text-muted);
}
.is-low #credits {
  color: var(--warning);
}

#link-form {
  display: grid;
  gap: 0.4rem;
}
#link-heading {
  font-size: 1.5rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}
#link-hint,
#link-error {
  font-size: max(0.75rem, 14px);
}
#link-hint {
  color: var(--text-secondary);
}
#link-error {
  min-height: 1.3em;
  color: var(--danger);
}

label {
  margin-top: 0.6rem;
  color: var(--text-muted);
  font-size: max(0.6rem, 12px);
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.field {
  display: flex;
  gap: 0.5rem;
}

input,
button {
  min-height: max(2.6rem, 44px);
  padding: 0 1rem;
  border-radius: 14px;
  font: inherit;
}

input {
  flex: 1;
  width: 0;
  border: 2px solid var(--text-muted);
  background: none;
  color: inherit;
  font-size: 1.25rem;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.15em;
}

input:focus {
  border-color: var(--accent);
  outline: 1px solid var(--accent);
}

button {
  padding: 0 1.5rem;
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.7;
}
button:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}
