body {
  background: var(--background);
  /* React Native Web's own stack, which inputs would otherwise miss. */
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: -2px;
}

/* A sheet overhangs the screen inside this wrapper. If it could scroll, a scroll into view would lift the sheet to the top. */
[data-vaul-detached-wrapper] {
  overflow: clip !important;
}
