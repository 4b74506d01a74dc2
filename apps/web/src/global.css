@import '../build/fonts/fonts.css';

/* These repeat the design tokens because the page paints before any script runs. */
:root {
  --background: #f4f7f9;
  --accent: #0369a1;
  --scrollbar: #5b697580;
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #101418;
    --accent: #7dd3fc;
    --scrollbar: #8d9aa580;
  }
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: var(--background);
  font-synthesis-weight: none;
  scrollbar-color: var(--scrollbar) transparent;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A text field draws its own focus border, and a dialog's container is not a control. */
:focus-visible {
  outline: none;
}

:focus-visible:not(input, textarea, [tabindex='-1']) {
  outline: 2px solid var(--accent);
}

/* Holding the talk button must not select its label or open a callout. */
[role='button'] {
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}
