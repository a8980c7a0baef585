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

/* The document that `printDocument` adds shows only on paper, and there alone. */
#printed {
  display: none;
}

@media print {
  @page {
    margin: 14mm;
  }

  #printed {
    display: block;
  }

  html:has(#printed),
  body:has(#printed) {
    height: auto;
    overflow: visible;
    background: #fff;
    color-scheme: light;
  }

  body:has(#printed) > :not(#printed) {
    display: none !important;
  }
}
